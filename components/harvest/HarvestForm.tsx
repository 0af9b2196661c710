import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { PlantingSummary } from '@/components/journal/PlantingSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ChoiceField, TextField } from '@/components/ui/Field';
import { goBack, Header } from '@/components/ui/Header';
import { LeaveDialog } from '@/components/ui/LeaveDialog';
import { Overlay } from '@/components/ui/Overlay';
import { Page, Screen } from '@/components/ui/Screen';
import { useFormat } from '@/contexts/format';
import { useRuntime } from '@/contexts/runtime';
import { useChangeGarden, useGarden } from '@/hooks/useGarden';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useToday } from '@/hooks/useToday';
import { harvestForm } from '@/services/forms/harvest';
import { deleteHarvest, lastUnitFor, putHarvest } from '@/services/garden/harvests';
import { earlierOf } from '@/services/measures/day';
import { HARVEST_UNITS, type Harvest } from '@/services/model/harvest';
import type { Planting } from '@/services/model/planting';
import { movesIn } from '@/services/rules/moves';

import { HarvestDateField } from './HarvestDateField';

export function HarvestForm({
  planting,
  harvest,
}: {
  readonly planting: Planting;
  readonly harvest?: Harvest;
}) {
  const format = useFormat();
  const { t } = format;
  const { services, messages } = useRuntime();
  const today = useToday();
  const garden = useGarden((whole) => whole);
  const changeGarden = useChangeGarden();
  const life = movesIn(garden.plantings).lifeOf(planting);
  // Made once, so that a second tap on Save cannot log the harvest twice.
  const [id] = useState(() => harvest?.id ?? services.newId());
  const [isDeleting, setDeleting] = useState(false);

  const schema = harvestForm(format, life, today);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: harvest
      ? {
          date: harvest.date,
          amount: format.editable(harvest.amount),
          unit: harvest.unit,
          note: harvest.note ?? '',
        }
      : {
          date: earlierOf(today, life.finishedOn ?? today),
          amount: '',
          unit: lastUnitFor(garden, planting.plantId) ?? 'unit',
          note: '',
        },
  });
  const { field: date } = useController({ control, name: 'date' });
  const guard = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (fields) => {
    guard.leaveBy(goBack);
    if (await changeGarden(putHarvest({ ...harvest, id, plantingId: planting.id, ...fields })))
      messages.toast(t('harvest.saved'));
  }, guard.stay);

  function remove() {
    setDeleting(false);
    guard.leaveBy(() => {
      goBack();
      void changeGarden(deleteHarvest(id));
    });
  }

  const title = t(harvest ? 'harvest.edit' : 'harvest.log');
  return (
    <Screen title={title}>
      <Header title={title}>
        <Button label={t('common.save')} onPress={save} />
      </Header>
      <Page>
        <PlantingSummary planting={planting} />
        <Card>
          <TextField
            control={control}
            name="amount"
            label={t('harvest.amount')}
            inputMode="decimal"
            autoFocus={!harvest}
            onSubmitEditing={save}
          />
          <ChoiceField
            control={control}
            name="unit"
            label={t('harvest.unit')}
            options={HARVEST_UNITS}
            textOf={(unit) => t(`harvest.units.${unit}`)}
          />
          <HarvestDateField
            planting={planting}
            value={date.value}
            problem={schema.shape.date.safeParse(date.value).error?.issues[0]?.message}
            onChange={date.onChange}
          />
          <TextField control={control} name="note" label={t('harvest.note')} multiline />
        </Card>
        {harvest && (
          <Button
            look="danger"
            icon="trash-can-outline"
            label={t('harvest.remove')}
            onPress={() => setDeleting(true)}
          />
        )}
      </Page>
      {isDeleting && (
        <Overlay onClose={() => setDeleting(false)}>
          <Dialog
            title={t('harvest.removeQuestion')}
            actions={[{ label: t('common.delete'), look: 'danger', onPress: remove }]}
          />
        </Overlay>
      )}
      {guard.isAsking && (
        <Overlay onClose={guard.stay}>
          <LeaveDialog onSave={save} onDiscard={guard.proceed} />
        </Overlay>
      )}
    </Screen>
  );
}
