import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListHeading } from '@/components/ui/ListHeading';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useCalendar } from '@/hooks/useCalendar';
import { useCatalogue } from '@/hooks/useGarden';
import type { PlantSearch } from '@/hooks/usePlantSearch';
import { filterPlants, isBlankQuery, searchPlants } from '@/services/catalogue/search';
import { groupBy } from '@/services/collections';
import type { Format } from '@/services/i18n/format';
import type { Plant } from '@/services/model/plant';
import { suggest, suggestionFor, type Suggestion, type Suitability } from '@/services/rules/suggestions';

import { SuggestionRow } from './SuggestionRow';

function detailOf(format: Format, { plant, suitability, reasons, task }: Suggestion): string {
  const { t } = format;
  const names = format.list(reasons.map(format.plant));
  const reason =
    suitability === 'good' || suitability === 'bad'
      ? t(`plants.reason.${suitability}`, { names })
      : task && t(`plants.task.${task}`);
  return [format.spacing(plant), reason].filter(Boolean).join(' · ');
}

interface Props {
  readonly search: PlantSearch;
  readonly bedPlants: readonly Plant[];
  readonly header: ReactElement;
  onChoose(plantId: string): void;
}

/** The catalogue under headings of how well it suits the bed, or while searching, by how well it matches. */
export function SuggestionList({ search: { query, filters, clear }, bedPlants, header, onChoose }: Props) {
  const format = useFormat();
  const { t } = format;
  const catalogue = useCatalogue();
  const calendar = useCalendar();

  const lines = useMemo((): (Suggestion | Suitability)[] => {
    const plants = filterPlants(format.byName(catalogue.plants), filters);
    if (!isBlankQuery(query))
      return searchPlants(plants, query, format.language).map((plant) =>
        suggestionFor(plant, bedPlants, calendar),
      );
    return [...groupBy(suggest(plants, bedPlants, calendar), ({ suitability }) => suitability)].flat(2);
  }, [catalogue, query, filters, bedPlants, calendar, format]);

  return (
    <FlatList
      data={lines}
      keyExtractor={(line) => (typeof line === 'string' ? line : line.plant.id)}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? (
          <ListHeading text={t(`plants.section.${item === 'neutral' && !index ? 'all' : item}`)} />
        ) : (
          <SuggestionRow
            plant={item.plant}
            suitability={item.suitability}
            detail={detailOf(format, item)}
            onChoose={onChoose}
          />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.empty}>
          <Text color="muted">{t('plants.noMatch')}</Text>
          <Button look="plain" label={t('plants.clearSearch')} onPress={clear} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
  empty: { alignItems: 'center', paddingVertical: 2 * GUTTER },
});
