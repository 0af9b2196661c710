import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SavedDatesSheet } from '@/components/dates/SavedDatesSheet';
import { Card } from '@/components/ui/Card';
import { Overlay } from '@/components/ui/Overlay';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/contexts/format';
import { useBed, useBedPlantings, useCatalogue, useChangeGarden } from '@/hooks/useGarden';
import { useOpenPlanEditor } from '@/hooks/usePlan';
import { sortBy } from '@/services/collections';
import { removePlantings } from '@/services/garden/plantings';
import type { Planting } from '@/services/model/planting';
import { showPlantings } from '@/services/plan/commands/dates';
import { nameOf } from '@/services/plan/describe';
import { movesIn, recordIdsOf } from '@/services/rules/moves';

import { DeletePlantingsDialog } from './DeletePlantingsDialog';

interface Props {
  readonly bedId: string;
  readonly group: readonly Planting[];
  readonly harvestCount: number;
}

export function PlantingActions({ bedId, group, harvestCount }: Props) {
  const format = useFormat();
  const { t } = format;
  const catalogue = useCatalogue();
  const changeGarden = useChangeGarden();
  const openEditor = useOpenPlanEditor();
  const bed = useBed(bedId);
  const all = useBedPlantings(bedId);
  const [open, setOpen] = useState<'dates' | 'delete' | null>(null);
  const latest = group.map(movesIn(all).latestOf);

  function logHarvest() {
    const longestLived =
      latest.find(({ finishedOn }) => !finishedOn) ??
      sortBy(latest, ({ finishedOn }) => finishedOn ?? '').at(-1);
    router.push(`/harvests/new?plantingId=${longestLived?.id}`);
  }
  function showOnPlan() {
    if (bed) openEditor(bed).run(showPlantings(latest));
    router.push(`/beds/${bedId}`);
  }
  function remove() {
    setOpen(null);

    void changeGarden(removePlantings(recordIdsOf(group, all)));
  }

  return (
    <Card style={styles.card}>
      <Row icon="basket-outline" title={t('harvest.log')} onPress={logHarvest} />
      <Row icon="calendar-edit" title={t('dates.edit.title')} onPress={() => setOpen('dates')} />
      <Row icon="floor-plan" title={t('journal.showOnPlan')} onPress={showOnPlan} />
      <Row
        icon="trash-can-outline"
        color="danger"
        title={t('common.delete')}
        onPress={() => setOpen('delete')}
      />
      {open && (
        <Overlay onClose={() => setOpen(null)}>
          {open === 'dates' && <SavedDatesSheet bedId={bedId} plantings={group} />}
          {open === 'delete' && (
            <DeletePlantingsDialog
              name={nameOf(format, { catalogue }, group)}
              harvestCount={harvestCount}
              onConfirm={remove}
            />
          )}
        </Overlay>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 6 } });
