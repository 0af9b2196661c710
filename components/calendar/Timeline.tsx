import { router } from 'expo-router';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { usePageStyle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { layout, useColors } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useCatalogue, useGarden } from '@/hooks/useGarden';
import { useRecords } from '@/hooks/useRecords';
import { TASKS } from '@/services/model/plant';
import type { Calendar } from '@/services/rules/calendar';
import { isFinishedBy } from '@/services/rules/span';

import { TaskIcon } from './TaskIcon';
import { TimelineRow } from './TimelineRow';

function Legend() {
  const { t } = useFormat();
  return (
    <View style={[layout.wrap, styles.legend]}>
      {TASKS.map((task) => (
        <View key={task} style={styles.entry}>
          <TaskIcon task={task} size={18} />
          <Text variant="caption">{t(`plants.task.${task}`)}</Text>
        </View>
      ))}
      <View style={styles.entry}>
        <View style={[styles.today, { backgroundColor: useColors().text }]} />
        <Text variant="caption">{t('dates.today')}</Text>
      </View>
    </View>
  );
}

/** The garden year of each plant that is in a bed or a favourite. */
export function Timeline({ calendar }: { readonly calendar: Calendar }) {
  const { t, byName } = useFormat();
  const catalogue = useCatalogue();
  const { plantings } = useRecords();
  const favouriteIds = useGarden(({ settings }) => settings.favouritePlantIds);
  const plants = useMemo(() => {
    const inUse = new Set(
      plantings.filter((planting) => !isFinishedBy(planting, calendar.today)).map(({ plantId }) => plantId),
    );
    return byName(catalogue.plants).filter(({ id }) => inUse.has(id) || favouriteIds?.includes(id));
  }, [catalogue, plantings, favouriteIds, calendar, byName]);

  return (
    <FlatList
      data={plants}
      initialNumToRender={3}
      updateCellsBatchingPeriod={16}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerStyle={[usePageStyle(), layout.stack]}
      renderItem={({ item }) => <TimelineRow plant={item} calendar={calendar} />}
      ListHeaderComponent={plants.length ? Legend : null}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-month-outline"
          title={t('calendar.noPlants.title')}
          message={t('calendar.noPlants.message')}
          action={{ label: t('common.toBeds'), onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: 14, rowGap: 4, paddingTop: 4 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  today: { width: 2, height: 16, marginHorizontal: 3 },
});
