import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/contexts/format';

export function FrostBanner() {
  const { t } = useFormat();
  return (
    <Banner
      tone="info"
      text={t('settings.frost.missing')}
      action={{ label: t('settings.frost.set'), onPress: () => router.push('/settings') }}
    />
  );
}
