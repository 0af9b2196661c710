import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useFormat } from '@/contexts/format';
import { useRuntime } from '@/contexts/runtime';

import { Banner } from './Banner';
import { BAR_TEXT_SCALE, MaxTextScale } from './Text';

/** Heads every screen for as long as something is unsaved, or was found damaged. */
export function StorageNotices() {
  const { t } = useFormat();
  const { garden, messages } = useRuntime();
  const hasFailedWrite = useStore(garden.store, (state) => state.hasFailedWrite);
  const repairs = useStore(garden.store, (state) => state.repairs);
  if (!hasFailedWrite && !repairs) return null;

  const retry = async () =>
    messages.toast(t((await garden.flush()) ? 'common.saved' : 'storage.writeFailed'));
  const repairTexts = (['restored', 'lost'] as const).flatMap((kind) => {
    const names = repairs?.[kind].map((name) => t(`storage.collection.${name}`)).join(', ');
    return names ? t(`storage.${kind}`, { names }) : [];
  });
  return (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <View style={styles.notices}>
        {hasFailedWrite && (
          <Banner
            tone="danger"
            text={t('storage.notSaved')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
        {repairs && (
          <Banner
            tone="warning"
            text={repairTexts.join(' ')}
            action={{ label: t('common.ok'), onPress: garden.dismissRepairs }}
          />
        )}
      </View>
    </MaxTextScale>
  );
}

const styles = StyleSheet.create({ notices: { gap: 8, padding: 8, paddingBottom: 0 } });
