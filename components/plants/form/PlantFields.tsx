import { memo } from 'react';
import type { Control } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { ChoiceField, TextField } from '@/components/ui/Field';
import { LengthField } from '@/components/ui/LengthField';
import { useFormat } from '@/contexts/format';
import type { PlantText } from '@/services/forms/plant';
import {
  CATEGORIES,
  FAMILIES,
  NUTRIENT_DEMANDS,
  PLACEMENTS,
  SUN_LEVELS,
  TASKS,
  type Plant,
} from '@/services/model/plant';

import { PeriodField } from './PeriodField';

interface Props {
  readonly control: Control<PlantText, unknown, Plant>;
}

export const MainFields = memo(function MainFields({ control }: Props) {
  const { t, trait } = useFormat();
  return (
    <>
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
    </>
  );
});

export const FurtherFields = memo(function FurtherFields({ control }: Props) {
  const { t, trait, family } = useFormat();
  return (
    <>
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
          textOf={family}
        />
      </Card>
      <Card title={t('plants.form.periods')}>
        {TASKS.map((task) => (
          <PeriodField key={task} control={control} task={task} />
        ))}
      </Card>
    </>
  );
});
