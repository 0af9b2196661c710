import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/canvas/Badge';
import { Chip } from '@/components/ui/Chip';
import { Strip } from '@/components/ui/Strip';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useHarvestSelection } from '@/hooks/useHarvestSelection';
import { useLayout } from '@/hooks/useLayout';
import { usePlan } from '@/hooks/usePlan';
import type { PairingKind } from '@/services/model/pairing';
import { selectionAdviceOf } from '@/services/plan/advice';
import { explainSelection, openSheet } from '@/services/plan/commands/modes';
import { neighbourNames } from '@/services/plan/describe';
import { isSelectionOnePlant, isSelectionSaved } from '@/services/plan/selectors';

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

function WarningChip() {
  const { t } = useFormat();
  const { run } = usePlanEditor();
  if (!usePlan((state) => selectionAdviceOf(state).warnings.length > 0)) return null;
  return (
    <Chip
      label={t('plan.advice.warning')}
      text=""
      leading={<Badge kind="warning" size={20} />}
      onPress={() => run(explainSelection)}
    />
  );
}

function SavedChips() {
  const { t } = useFormat();
  const { run } = usePlanEditor();
  const harvest = useHarvestSelection();
  const isOnePlant = usePlan(isSelectionOnePlant);
  if (!usePlan(isSelectionSaved)) return null;
  return (
    <>
      {isOnePlant && <Chip icon="basket-outline" label={t('plants.task.harvest')} onPress={harvest} />}
      <Chip
        icon="flag-checkered"
        label={t('dates.finish.title')}
        onPress={() => run(openSheet({ name: 'finish' }))}
      />
    </>
  );
}

export const SelectionChips = memo(function SelectionChips() {
  const { isShort, height } = useLayout();
  const hasRoomToWrap = isShort && height >= 380;
  const Line = hasRoomToWrap ? View : Strip;
  return (
    <Line style={[styles.chips, hasRoomToWrap && layout.wrap]}>
      <SavedChips />
      <WarningChip />
      <NeighbourChip kind="bad" />
      <NeighbourChip kind="good" />
    </Line>
  );
});

const styles = StyleSheet.create({ chips: { columnGap: 8, paddingHorizontal: 4 } });
