import { router } from 'expo-router';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useSelection } from '@/hooks/usePlan';
import { closeSheet, openSheet } from '@/services/plan/commands/modes';
import { removeSelection } from '@/services/plan/commands/remove';
import { straighten } from '@/services/plan/commands/reshape';
import { selectAlike } from '@/services/plan/commands/select';
import { sharedAngle } from '@/services/rules/footprint';

export function MoreSheet() {
  const { t } = useFormat();
  const { run, copy } = usePlanEditor();
  const { name, plant, selected, hasOnlyAreas } = useSelection();
  const isOnePlant = selected.every(({ plantId }) => plantId === plant?.id);
  function showPlant() {
    run(closeSheet);
    router.push(`/plants/${plant?.id}`);
  }
  return (
    <Sheet title={name}>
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
        disabled={sharedAngle(selected) === 0}
        onPress={() => run(straighten)}
      />
      <Row icon="content-copy" title={t('plan.copy')} onPress={copy} />
      <Row icon="select-group" title={t('plan.select.alike')} onPress={() => run(selectAlike)} />
      <Row
        icon="trash-can-outline"
        color="danger"
        title={t('common.delete')}
        onPress={() => run(removeSelection)}
      />
    </Sheet>
  );
}
