import { Header } from '@/components/ui/Header';
import { Page, Screen } from '@/components/ui/Screen';
import { useFormat } from '@/contexts/format';
import { useRuntime } from '@/contexts/runtime';

import { AboutCard } from './AboutCard';
import { PurchaseCard } from './PurchaseCard';
import { SettingsFields } from './SettingsFields';

export function SettingsScreen() {
  const { t } = useFormat();
  const { purchase } = useRuntime();
  return (
    <Screen title={t('settings.title')}>
      <Header title={t('settings.title')} />
      <Page>
        {purchase && <PurchaseCard purchase={purchase} />}
        <SettingsFields />
        <AboutCard />
      </Page>
    </Screen>
  );
}
