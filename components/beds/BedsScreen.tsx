import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { BAR_TEXT_SCALE, MaxTextScale } from '@/components/ui/Text';
import { GUTTER } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useColumns } from '@/hooks/useColumns';
import { useGarden } from '@/hooks/useGarden';
import { useLayout } from '@/hooks/useLayout';
import { useIsLocked } from '@/hooks/usePurchase';
import { useResumeDraft } from '@/hooks/useResumeDraft';
import type { Bed } from '@/services/model/bed';

import { BedCard } from './BedCard';
import { BedMenu } from './BedMenu';
import { WelcomeCard } from './WelcomeCard';

export function BedsScreen() {
  const { t } = useFormat();
  const beds = useGarden((garden) => garden.beds);
  const showWelcome = useGarden(({ settings }) => settings.showWelcome);
  const { columns, columnWidth } = useColumns(GUTTER);
  const [menuBed, setMenuBed] = useState<Bed | null>(null);
  const isLocked = useIsLocked();
  useResumeDraft();

  // In a short window, the empty state's own button would be below the fold.
  const isButtonFloating = useLayout().isShort || beds.length > 0;
  const create = {
    icon: 'plus',
    label: t('beds.create'),
    onPress: () => router.push(isLocked ? '/settings' : '/beds/new'),
  } as const;
  return (
    <Screen title={t('beds.title')}>
      <TabHeader isFullWidth title={t('beds.title')} />
      <FlatList
        key={columns}
        data={beds}
        numColumns={columns}
        initialNumToRender={3}
        maxToRenderPerBatch={1}
        windowSize={5}
        columnWrapperStyle={columns > 1 && styles.row}
        contentContainerStyle={[styles.list, beds.length > 0 && styles.aboveButton]}
        renderItem={({ item }) => <BedCard bed={item} width={columnWidth} onMenu={setMenuBed} />}
        ListHeaderComponent={showWelcome ? <WelcomeCard /> : null}
        ListEmptyComponent={
          <EmptyState
            title={t('beds.empty.title')}
            message={t('beds.empty.message')}
            action={isButtonFloating ? undefined : create}
          />
        }
      />
      {isButtonFloating && (
        <MaxTextScale value={BAR_TEXT_SCALE}>
          <Button style={styles.create} {...create} />
        </MaxTextScale>
      )}
      {menuBed && <BedMenu bed={menuBed} onClose={() => setMenuBed(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: GUTTER, padding: GUTTER, paddingTop: 4 },
  aboveButton: { paddingBottom: 96 },
  row: { gap: GUTTER },
  create: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    minHeight: 56,
    borderRadius: 18,
    boxShadow: '0 3px 10px rgba(0,0,0,0.22)',
  },
});
