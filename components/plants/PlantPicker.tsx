import { useDeferredValue, useMemo, type Ref } from 'react';
import { FlatList, StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { BAR_TEXT_SCALE, MaxTextScale, Text } from '@/components/ui/Text';
import { GUTTER, layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useCatalogue } from '@/hooks/useGarden';
import type { PlantSearch } from '@/hooks/usePlantSearch';
import { filterPlants, searchPlants } from '@/services/catalogue/search';

import { PlantFilterBar } from './PlantFilterBar';
import { PlantPicture } from './PlantPicture';

interface Props {
  readonly search: PlantSearch;
  readonly inputRef?: Ref<TextInput>;
  onChoose(plantId: string): void;
}

export function PlantPicker({ search, inputRef, onChoose }: Props) {
  const format = useFormat();
  const { t } = format;
  const { plants } = useCatalogue();
  const query = useDeferredValue(search.query);
  const found = useMemo(() => {
    const sorted = filterPlants(plants, search.filters).sort((a, b) =>
      format.compare(format.plant(a), format.plant(b)),
    );
    return searchPlants(sorted, query, format.language);
  }, [plants, search.filters, query, format]);
  return (
    <View style={layout.fill}>
      <MaxTextScale value={BAR_TEXT_SCALE}>
        <View style={styles.inset}>
          <Input
            ref={inputRef}
            icon="magnify"
            label={t('plants.search')}
            placeholder={t('plants.search')}
            autoCorrect={false}
            enterKeyHint="search"
            value={search.query}
            onChangeText={search.setQuery}
          />
          <PlantFilterBar filters={search.filters} onChange={search.setFilters} />
        </View>
      </MaxTextScale>
      <FlatList
        data={found}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        renderItem={({ item }) => (
          <Row
            title={format.plant(item)}
            detail={format.spacing(item)}
            leading={<PlantPicture plant={item} />}
            onPress={() => onChoose(item.id)}
          />
        )}
        ListEmptyComponent={
          <View style={layout.stack}>
            <Text color="muted">{t('plants.noMatch')}</Text>
            <Button look="plain" label={t('plants.clearSearch')} onPress={search.clear} />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 4 } });
