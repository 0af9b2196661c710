import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Badge } from '@/components/canvas/Badge';
import { Chip } from '@/components/ui/Chip';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { usePlan } from '@/hooks/usePlan';
import type { PairingKind } from '@/services/model/pairing';
import { explainSelection } from '@/services/plan/commands/modes';
import { neighbourNames } from '@/services/plan/describe';

function NeighbourChip({ kind }: { readonly kind: PairingKind }) {
  const format = useFormat();
  const { run } = usePlanEditor();
  const names = usePlan((state) => neighbourNames(format, state, kind));
  if (!names) return null;
  return (
    <Chip
      label={`${format.t(`plants.neighbours.${kind}`)}: ${names}`}
      text={names}
      leading={<Badge kind={kind} size={20} />}
      onPress={() => run(explainSelection)}
    />
  );
}

export const SelectionChips = memo(function SelectionChips() {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      <NeighbourChip kind="bad" />
      <NeighbourChip kind="good" />
    </ScrollView>
  );
});

const styles = StyleSheet.create({ chips: { gap: 8, paddingHorizontal: 4 } });
