import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { SavedDatesSheet } from '@/components/dates/SavedDatesSheet';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Card } from '@/components/ui/Card';
import { goBack, Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListHeading } from '@/components/ui/ListHeading';
import { Overlay } from '@/components/ui/Overlay';
import { Row } from '@/components/ui/Row';
import { Screen, usePageStyle } from '@/components/ui/Screen';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import {
  useBed,
  useBedPlantings,
  useCatalogue,
  useChangeGarden,
  useGarden,
  usePlanting,
} from '@/hooks/useGarden';
import { useOpenPlanEditor } from '@/hooks/usePlan';
import { sortBy } from '@/services/collections';
import { removePlantings } from '@/services/garden/plantings';
import type { Planting } from '@/services/model/planting';
import { showPlantings } from '@/services/plan/commands/dates';
import { nameOf } from '@/services/plan/describe';
import { lineMates, type JournalLine } from '@/services/rules/journal';
import { harvestsOf, recordIdsOf } from '@/services/rules/moves';

import { DeletePlantingsDialog } from './DeletePlantingsDialog';
import { PlantingSummary } from './PlantingSummary';

function Plantings({
  planting,
  event,
}: {
  readonly planting: Planting;
  readonly event: JournalLine['type'];
}) {
  const format = useFormat();
  const { t } = format;
  const catalogue = useCatalogue();
  const changeGarden = useChangeGarden();
  const openEditor = useOpenPlanEditor();
  const [open, setOpen] = useState<'dates' | 'delete' | null>(null);

  const bed = useBed(planting.bedId);
  const all = useBedPlantings(planting.bedId);
  const group = lineMates(event, planting, all);
  const recordIds = recordIdsOf(group, all);
  const harvests = sortBy(
    harvestsOf(
      useGarden((garden) => garden.harvests),
      recordIds,
    ),
    ({ date }) => date,
  ).reverse();

  function showOnPlan() {
    if (bed) openEditor(bed).run(showPlantings(group));
    router.push(`/beds/${planting.bedId}`);
  }
  function remove() {
    setOpen(null);
    goBack();
    void changeGarden(removePlantings(recordIds));
  }

  return (
    <Screen title={t('journal.planting')}>
      <Header title={t('journal.planting')} />
      <FlatList
        data={harvests}
        initialNumToRender={6}
        contentContainerStyle={usePageStyle()}
        ListHeaderComponent={
          <View style={layout.stack}>
            <PlantingSummary planting={planting} group={group} />
            <Card style={{ gap: 0, paddingVertical: 6 }}>
              <Row
                icon="basket-outline"
                title={t('harvest.log')}
                onPress={() => router.push(`/harvests/new?plantingId=${planting.id}`)}
              />
              <Row icon="calendar-edit" title={t('dates.edit.title')} onPress={() => setOpen('dates')} />
              <Row icon="floor-plan" title={t('journal.showOnPlan')} onPress={showOnPlan} />
              <Row
                icon="trash-can-outline"
                color="danger"
                title={t('common.delete')}
                onPress={() => setOpen('delete')}
              />
            </Card>
            <ListHeading text={t('common.harvests', { count: harvests.length })} />
          </View>
        }
        renderItem={({ item }) => (
          <Row
            title={format.harvest(item)}
            detail={[format.day(item.date), item.note].filter(Boolean).join(' · ')}
            trailing={<Icon name="pencil-outline" color="muted" />}
            onPress={() => router.push(`/harvests/${item.id}`)}
          />
        )}
      />
      {open && (
        <Overlay onClose={() => setOpen(null)}>
          {open === 'dates' && <SavedDatesSheet bedId={planting.bedId} plantings={group} />}
          {open === 'delete' && (
            <DeletePlantingsDialog
              name={nameOf(format, { catalogue }, group)}
              harvestCount={harvests.length}
              onConfirm={remove}
            />
          )}
        </Overlay>
      )}
    </Screen>
  );
}

/** The plantings behind one line of the journal. */
export function PlantingScreen() {
  const { id, event = 'planted' } = useLocalSearchParams<{ id: string; event?: JournalLine['type'] }>();
  const planting = usePlanting(id);
  return planting ? <Plantings planting={planting} event={event} /> : <NotFoundScreen />;
}
