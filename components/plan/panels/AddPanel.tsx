import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlantPicture } from '@/components/plants/PlantPicture';
import { Button } from '@/components/ui/Button';
import { Later } from '@/components/ui/Later';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useCalendar } from '@/hooks/useCalendar';
import { useCatalogue } from '@/hooks/useGarden';
import { usePlan } from '@/hooks/usePlan';
import type { Plant } from '@/services/model/plant';
import { openSheet } from '@/services/plan/commands/modes';
import { arm } from '@/services/plan/commands/place';
import { bedPlantsOf } from '@/services/plan/selectors';
import { shortlist } from '@/services/plan/shortlist';

const Shortcut = memo(function Shortcut({ plant }: { readonly plant: Plant }) {
  const format = useFormat();
  const { run } = usePlanEditor();
  const name = format.plant(plant);
  return (
    <Touchable
      label={format.t('plan.place.plant', { name })}
      style={styles.shortcut}
      onPress={() => run(arm(plant.id))}
    >
      <PlantPicture plant={plant} />
      <Text variant="tiny" numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
});

function Shortcuts() {
  const catalogue = useCatalogue();
  const calendar = useCalendar();
  const bedPlants = usePlan(bedPlantsOf);
  const plants = useMemo(() => shortlist(catalogue, bedPlants, calendar), [catalogue, bedPlants, calendar]);
  return (
    <Strip>
      {plants.map((plant) => (
        <Shortcut key={plant.id} plant={plant} />
      ))}
    </Strip>
  );
}

export function AddPanel() {
  const { t } = useFormat();
  const { run } = usePlanEditor();
  return (
    <View style={styles.panel}>
      <View style={styles.shortcuts}>
        <Later>
          <Shortcuts />
        </Later>
      </View>
      <Button icon="plus" label={t('plan.add')} onPress={() => run(openSheet({ name: 'picker' }))} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 10, paddingHorizontal: 4, paddingBottom: 4 },
  shortcuts: { minHeight: 64 },
  shortcut: {
    alignItems: 'center',
    gap: 3,
    minWidth: 64,
    maxWidth: 150,
    paddingHorizontal: 6,
    paddingTop: 2,
    borderRadius: RADIUS.field,
  },
});
