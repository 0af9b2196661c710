import { router } from 'expo-router';

import { useFormat } from '@/contexts/format';
import { usePageTitle } from '@/hooks/usePageTitle';

import { DeadEnd } from './DeadEnd';

export function NotFoundScreen() {
  const { t } = useFormat();
  usePageTitle(t('common.notFound.title'));
  return (
    <DeadEnd
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.toBeds'), onPress: () => router.dismissTo('/') }}
    />
  );
}
