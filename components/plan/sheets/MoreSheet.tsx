import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useHarvestSelection } from '@/hooks/useHarvestSelection';
import { usePlan, useSelection } from '@/hooks/usePlan';
import { closeSheet, openSheet } from '@/services/plan/commands/modes';
import { removeSelection } from '@/services/plan/commands/remove';
import { straighten } from '@/services/plan/commands/reshape';
import { selectAlike } from '@/services/plan/commands/select';
import { misfitsOf } from '@/services/plan/misfits';
import { isSelectionOnePlant, isSelectionSaved } from '@/services/plan/selectors';
import { movesIn } from '@/services/rules/moves';
import { spanAround } from '@/services/rules/span';

export function MoreSheet() {
  const { t, span } = useFormat();
  const { run, copy } = usePlanEditor();
  const { name, plant, selected, hasOnlyAreas } = useSelection();
  const isOnePlant = usePlan(isSelectionOnePlant);
  const areOnPanel = usePlan((state) => isSelectionSaved(state) && !misfitsOf(state).length);
  const { lifeOf } = usePlan(({ draft }) => movesIn(draft.plantings));
  const harvest = useHarvestSelection();
  function showPlant() {
    run(closeSheet);
    router.push(`/plants/${plant?.id}`);
  }
  return (
    <Sheet title={name}>
      <Row
        icon="calendar-edit"
        title={t('dates.edit.title')}
        detail={span(spanAround(selected.map(lifeOf)))}
        onPress={() => run(openSheet({ name: 'dates' }))}
      />
      {!areOnPanel && isOnePlant && (
        <Row icon="basket-outline" title={t('plants.task.harvest')} onPress={harvest} />
      )}
      {!areOnPanel && (
        <Row
          icon="flag-checkered"
          title={t('dates.finish.title')}
          onPress={() => run(openSheet({ name: 'finish' }))}
        />
      )}
      {isOnePlant && <Row icon="information-outline" title={t('plan.plantDetails')} onPress={showPlant} />}
      {hasOnlyAreas && (
        <Row icon="resize" title={t('plan.size.edit')} onPress={() => run(openSheet({ name: 'size' }))} />
      )}
      <Row
        icon="tape-measure"
        title={t('plan.position.edit')}
        onPress={() => run(openSheet({ name: 'position' }))}
      />
      <Row
        icon="angle-right"
        title={t('plan.straighten')}
        disabled={selected.every(({ rotationDeg }) => !rotationDeg)}
        onPress={() => run(straighten)}
      />
      <Row icon="content-copy" title={t('plan.copy')} onPress={copy} />
      <Row icon="select-group" title={t('plan.select.alike')} onPress={() => run(selectAlike)} />
      {/* It stops short of the right edge, or a double tap on More would land on it. */}
      <Row
        style={styles.narrow}
        icon="trash-can-outline"
        color="danger"
        title={t('common.delete')}
        onPress={() => run(removeSelection)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ narrow: { marginRight: 64 } });
