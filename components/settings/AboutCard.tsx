import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { expo } from '@/app.json';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/contexts/format';

export function AboutCard() {
  const { t } = useFormat();
  return (
    <Card title={t('settings.about.title')} style={styles.card}>
      <Row
        leading={<Image source={require('@/assets/favicon.png')} accessibilityLabel="" style={styles.mark} />}
        title={expo.name}
        detail={t('settings.about.version', { version: expo.version })}
      />
      <Row title={t('settings.about.privacy.title')} detail={t('settings.about.privacy.text')} />
      <Row title={t('settings.about.guidance')} detail={t('plants.guidance')} />
      <Row title={t('settings.about.credits.title')} detail={t('settings.about.credits.text')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 }, mark: { width: 44, height: 44 } });
