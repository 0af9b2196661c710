import { router, type ErrorBoundaryProps } from 'expo-router';

import { useFormat } from '@/contexts/format';

import { DeadEnd } from './DeadEnd';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useFormat();
  function startOver() {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    void retry();
  }
  return (
    <DeadEnd
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.toBeds'), onPress: startOver }}
    />
  );
}
