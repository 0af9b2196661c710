import { Header } from '@/components/ui/Header';
import { Page, Screen } from '@/components/ui/Screen';
import { useFormat } from '@/contexts/format';

import { SettingsFields } from './SettingsFields';

export function SettingsScreen() {
  const { t } = useFormat();
  return (
    <Screen title={t('settings.title')}>
      <Header title={t('settings.title')} />
      <Page>
        <SettingsFields />
      </Page>
    </Screen>
  );
}
