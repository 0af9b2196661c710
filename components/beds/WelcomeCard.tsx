import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useChangeGarden } from '@/hooks/useGarden';
import { dismissWelcome } from '@/services/garden/settings';
import { LANGUAGE_NAMES } from '@/services/i18n/locale';

export function WelcomeCard() {
  const { t, language, units } = useFormat();
  const changeGarden = useChangeGarden();
  return (
    <Card title={t('settings.welcome.title')} style={layout.readable}>
      <View>
        <Text variant="label">{`${LANGUAGE_NAMES[language]} · ${t(`settings.units.${units}`)}`}</Text>
        <Text variant="caption" color="muted">
          {t('settings.welcome.card')}
        </Text>
      </View>
      <View style={layout.wrap}>
        <Button look="tonal" label={t('settings.welcome.setUp')} onPress={() => router.push('/welcome')} />
        <Button
          look="plain"
          label={t('settings.welcome.skip')}
          onPress={() => changeGarden(dismissWelcome)}
        />
      </View>
    </Card>
  );
}
