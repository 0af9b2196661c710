import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceField, TextField } from '@/components/ui/Field';
import { goBack, Header } from '@/components/ui/Header';
import { LeaveDialog } from '@/components/ui/LeaveDialog';
import { LengthField } from '@/components/ui/LengthField';
import { Overlay } from '@/components/ui/Overlay';
import { Page, Screen } from '@/components/ui/Screen';
import { useFormat } from '@/contexts/format';
import { useCustomPlant } from '@/hooks/useCustomPlant';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePhotoChoice } from '@/hooks/usePhoto';
import { plantForm, plantText } from '@/services/forms/plant';
import {
  CATEGORIES,
  FAMILIES,
  NUTRIENT_DEMANDS,
  PLACEMENTS,
  SUN_LEVELS,
  TASKS,
  type Plant,
} from '@/services/model/plant';

import { DeletePlant } from './DeletePlant';
import { PeriodField } from './PeriodField';
import { PhotoField } from './PhotoField';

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
  const trait = (value: Plant['category' | 'placement' | 'sun' | 'nutrientDemand']) =>
    t(`plants.trait.${value}`);
  return (
    <Screen title={title}>
      <Header title={title}>
        <Button label={t('common.save')} disabled={formState.isSubmitting} onPress={save} />
      </Header>
      <Page>
        <Card>
          <TextField control={control} name="name" label={t('plants.form.name')} />
          <LengthField control={control} name="spacingInRow" label={t('plants.form.inRow')} />
          <ChoiceField
            control={control}
            name="placement"
            label={t('plants.placement')}
            options={PLACEMENTS}
            textOf={trait}
          />
          <ChoiceField
            control={control}
            name="category"
            label={t('plants.filter.category')}
            options={CATEGORIES}
            textOf={trait}
          />
          <PhotoField control={control} photo={photo} />
        </Card>
        <Card title={t('plants.form.details')}>
          <LengthField control={control} name="spacingBetweenRows" label={t('plants.form.betweenRows')} />
          <LengthField control={control} name="heightCm" label={t('plants.height')} />
          <ChoiceField
            control={control}
            name="sun"
            label={t('plants.filter.sun')}
            options={SUN_LEVELS}
            textOf={trait}
          />
          <ChoiceField
            control={control}
            name="nutrientDemand"
            label={t('plants.filter.nutrientDemand')}
            options={NUTRIENT_DEMANDS}
            textOf={trait}
          />
          <ChoiceField
            control={control}
            name="family"
            label={t('plants.family')}
            options={FAMILIES as readonly string[]}
            textOf={format.family}
          />
        </Card>
        <Card title={t('plants.form.periods')}>
          {TASKS.map((task) => (
            <PeriodField key={task} control={control} task={task} />
          ))}
        </Card>
        {!isNew && <DeletePlant plant={plant} onDelete={remove} />}
      </Page>
      {guard.isAsking && (
        <Overlay onClose={guard.stay}>
          <LeaveDialog onSave={save} onDiscard={guard.proceed} />
        </Overlay>
      )}
    </Screen>
  );
}
