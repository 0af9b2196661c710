import { Header } from '@/components/ui/Header';
import { Later } from '@/components/ui/Later';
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
        <Later>
          <AboutCard />
        </Later>
      </Page>
    </Screen>
  );
}
