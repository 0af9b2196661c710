import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/canvas/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import type { Plant } from '@/services/model/plant';
import type { Suitability } from '@/services/rules/suggestions';

import { PlantPicture } from './PlantPicture';

interface Props {
  readonly plant: Plant;
  readonly suitability: Suitability;
  readonly detail: string;
  onChoose(plantId: string): void;
}

export const SuggestionRow = memo(function SuggestionRow({ plant, suitability, detail, onChoose }: Props) {
  const format = useFormat();
  const name = format.plant(plant);
  const picture = (
    <View>
      <PlantPicture plant={plant} />
      {(suitability === 'good' || suitability === 'bad') && (
        <View style={styles.corner}>
          <Badge kind={suitability} size={20} />
        </View>
      )}
    </View>
  );
  return (
    <View style={styles.line}>
      <Row
        title={name}
        detail={detail}
        leading={picture}
        style={layout.fill}
        onPress={() => onChoose(plant.id)}
      />
      <IconButton
        icon="information-outline"
        label={format.t('plants.about', { name })}
        onPress={() => router.push(`/plants/${plant.id}`)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: -5, bottom: -3 },
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
});
