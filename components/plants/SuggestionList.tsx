import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HeadedList } from '@/components/ui/HeadedList';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useCalendar } from '@/hooks/useCalendar';
import { useCatalogue } from '@/hooks/useGarden';
import type { PlantSearch } from '@/hooks/usePlantSearch';
import { filterPlants, isBlankQuery, searchPlants } from '@/services/catalogue/search';
import type { Format } from '@/services/i18n/format';
import type { Plant } from '@/services/model/plant';
import { suggest, suggestionFor, type Suggestion } from '@/services/rules/suggestions';

import { SuggestionRow } from './SuggestionRow';

function detailOf(format: Format, { plant, suitability, reasons, task }: Suggestion): string {
  const { t } = format;
  const names = format.list(reasons.map(format.plant), 2);
  const reason =
    suitability === 'good' || suitability === 'bad'
      ? t(`plants.reason.${suitability}`, { names })
      : task && t(`plants.task.${task}`);
  return [format.spacing(plant), reason].filter(Boolean).join(' · ');
}

const suitabilityOf = ({ suitability }: Suggestion) => suitability;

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

  const isSearching = !isBlankQuery(query);
  const suggestions = useMemo(() => {
    const plants = filterPlants(format.byName(catalogue.plants), filters);
    if (!isSearching) return suggest(plants, bedPlants, calendar);
    return searchPlants(plants, query, format.language).map((plant) =>
      suggestionFor(plant, bedPlants, calendar),
    );
  }, [catalogue, query, isSearching, filters, bedPlants, calendar, format]);

  return (
    <HeadedList
      items={suggestions}
      groupOf={isSearching ? undefined : suitabilityOf}
      headingOf={(group) =>
        t(`plants.section.${group === 'neutral' && suggestions[0]?.suitability === group ? 'all' : group}`)
      }
      keyOf={({ plant }) => plant.id}
      rowOf={(each) => (
        <SuggestionRow
          plant={each.plant}
          suitability={each.suitability}
          detail={detailOf(format, each)}
          onChoose={onChoose}
        />
      )}
      // A new list for each search starts at its top, and renders only its first rows at once.
      key={query}
      initialNumToRender={4}
      contentContainerStyle={styles.list}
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
