import type { Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { BAR_TEXT_SCALE, MaxTextScale } from '@/components/ui/Text';
import { GUTTER, layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import type { PlantSearch } from '@/hooks/usePlantSearch';
import type { Plant } from '@/services/model/plant';

import { PlantFilterBar } from './PlantFilterBar';
import { SuggestionList } from './SuggestionList';

interface Props {
  readonly search: PlantSearch;
  readonly bedPlants: readonly Plant[];
  readonly inputRef: Ref<TextInput>;
  onChoose(plantId: string): void;
  onAddOwn(): void;
}

export function PlantPicker({ search, bedPlants, inputRef, onChoose, onAddOwn }: Props) {
  const { t } = useFormat();
  const { query, filters } = search;
  const filterBar = (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <PlantFilterBar filters={filters} onChange={search.setFilters} />
    </MaxTextScale>
  );
  return (
    <View style={layout.fill}>
      <MaxTextScale value={BAR_TEXT_SCALE}>
        <View style={styles.search}>
          <Input
            ref={inputRef}
            icon="magnify"
            label={t('plants.search')}
            placeholder={t('plants.search')}
            autoCorrect={false}
            enterKeyHint="search"
            value={query}
            onChangeText={search.setQuery}
          />
        </View>
      </MaxTextScale>
      <SuggestionList search={search} bedPlants={bedPlants} header={filterBar} onChoose={onChoose} />
      <MaxTextScale value={BAR_TEXT_SCALE}>
        <Button look="plain" icon="plus" label={t('plants.addOwn')} onPress={onAddOwn} />
      </MaxTextScale>
    </View>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingVertical: 4 } });
