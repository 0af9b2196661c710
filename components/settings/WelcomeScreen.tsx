import { Button } from '@/components/ui/Button';
import { goBack, Header } from '@/components/ui/Header';
import { Page, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/contexts/format';
import { useChangeGarden } from '@/hooks/useGarden';
import { dismissWelcome } from '@/services/garden/settings';

import { SettingsFields } from './SettingsFields';

export function WelcomeScreen() {
  const { t } = useFormat();
  const changeGarden = useChangeGarden();
  function save() {
    changeGarden(dismissWelcome);
    goBack();
  }
  return (
    <Screen title={t('settings.welcome.form')}>
      <Header title={t('settings.welcome.form')}>
        <Button label={t('common.save')} onPress={save} />
      </Header>
      <Page>
        <Text color="muted">{t('settings.welcome.intro')}</Text>
        <SettingsFields />
      </Page>
    </Screen>
  );
}
