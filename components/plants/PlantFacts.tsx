import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/contexts/format';
import { useLayout } from '@/hooks/useLayout';
import type { Plant } from '@/services/model/plant';

import { PlantPicture } from './PlantPicture';

const FACT_PX = 124;

export function PlantFacts({ plant }: { readonly plant: Plant }) {
  const format = useFormat();
  const { t } = format;
  const flexBasis = FACT_PX * useLayout().textScale;
  const facts = [
    [t('plants.spacing'), format.spacing(plant)],
    [t('plants.height'), format.length(plant.heightCm)],
    [t('plants.filter.sun'), format.trait(plant.sun)],
    [t('plants.filter.nutrientDemand'), format.trait(plant.nutrientDemand)],
    [t('plants.placement'), format.trait(plant.placement)],
    [t('plants.family'), format.family(plant.family)],
  ];
  return (
    <Card>
      <View style={styles.picture}>
        <PlantPicture plant={plant} size={120} />
      </View>
      <View style={styles.facts}>
        {facts.map(([label, value]) => (
          <View key={label} accessible style={[styles.fact, { flexBasis }]}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="strong">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  fact: { flexGrow: 1, flexShrink: 1, minWidth: '33%', paddingRight: 6 },
});
