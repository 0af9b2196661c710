import { useState } from 'react';
import { View } from 'react-native';

import { DatePicker } from '@/components/dates/DatePicker';
import { SavedDatesSheet } from '@/components/dates/SavedDatesSheet';
import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { Overlay } from '@/components/ui/Overlay';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useBedPlantings } from '@/hooks/useGarden';
import { useToday } from '@/hooks/useToday';
import type { Day } from '@/services/measures/day';
import type { Planting } from '@/services/model/planting';
import { movesIn } from '@/services/rules/moves';

interface Props {
  readonly planting: Planting;
  readonly value: Day;
  readonly problem?: string;
  onChange(day: Day): void;
}

/** If the day is right and the planting's dates are wrong, it offers to stretch those to include it. */
export function HarvestDateField({ planting, value, problem, onChange }: Props) {
  const { t } = useFormat();
  const today = useToday();
  const [isMending, setMending] = useState(false);
  const { lifeOf } = movesIn(useBedPlantings(planting.bedId));
  const suggested = value < lifeOf(planting).plantedOn ? { plantedOn: value } : { finishedOn: value };
  const mend = { label: t('dates.edit.title'), onPress: () => setMending(true) };
  return (
    <Field label={t('harvest.date')}>
      <View style={layout.wrap}>
        <DatePicker label={t('harvest.date')} value={value} onChange={onChange} />
      </View>
      {problem && <Banner tone="danger" text={problem} action={value <= today ? mend : undefined} />}
      {isMending && (
        <Overlay onClose={() => setMending(false)}>
          <SavedDatesSheet bedId={planting.bedId} plantings={[planting]} suggested={suggested} />
        </Overlay>
      )}
    </Field>
  );
}
