import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack, Header } from '@/components/ui/Header';
import { Later } from '@/components/ui/Later';
import { LeaveDialog } from '@/components/ui/LeaveDialog';
import { Overlay } from '@/components/ui/Overlay';
import { Page, Screen } from '@/components/ui/Screen';
import { useFormat } from '@/contexts/format';
import { useCustomPlant } from '@/hooks/useCustomPlant';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePhotoChoice } from '@/hooks/usePhoto';
import { plantForm, plantText } from '@/services/forms/plant';
import type { Plant } from '@/services/model/plant';

import { DeletePlant } from './DeletePlant';
import { PhotoField } from './PhotoField';
import { FurtherFields, MainFields } from './PlantFields';

interface Props {
  readonly plant: Plant;
  readonly isNew?: boolean;
  onSaved?(): void;
}

export function PlantForm({ plant, isNew, onSaved }: Props) {
  const format = useFormat();
  const { t } = format;
  const custom = useCustomPlant(plant);
  const photo = usePhotoChoice(plant.photoUri);
  const resolver = useMemo(() => zodResolver(plantForm(format, plant)), [format, plant]);
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: plantText(format, plant) });
  const guard = useLeaveGuard(formState.isDirty || photo.isChanged);

  const save = handleSubmit(async (edited) => {
    const photoUri = await photo.commit();
    if (photoUri === undefined) return guard.stay();
    void custom.save({ ...edited, photoUri });
    onSaved?.();
    guard.leaveBy(goBack);
  }, guard.stay);

  function remove() {
    // Past the plant's own page too, which has nothing left to show.
    guard.leaveBy(() => {
      router.dismiss(2);
      void custom.remove();
    });
  }

  const title = t(isNew ? 'plants.form.new' : 'plants.form.edit');
  return (
    <Screen title={title}>
      <Header title={title}>
        <Button label={t('common.save')} disabled={formState.isSubmitting} onPress={save} />
      </Header>
      <Page>
        <Card>
          <MainFields control={control} />
          <PhotoField control={control} photo={photo} />
        </Card>
        <Later>
          <FurtherFields control={control} />
          {!isNew && <DeletePlant plant={plant} onDelete={remove} />}
        </Later>
      </Page>
      {guard.isAsking && (
        <Overlay onClose={guard.stay}>
          <LeaveDialog onSave={save} onDiscard={guard.proceed} />
        </Overlay>
      )}
    </Screen>
  );
}
