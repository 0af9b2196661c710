import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { TaskIcon } from '@/components/calendar/TaskIcon';
import { ChoiceField, TextField } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormat } from '@/contexts/format';
import { FROST_SIDES, type PlantText } from '@/services/forms/plant';
import type { Plant, Task } from '@/services/model/plant';

interface Props {
  readonly control: Control<PlantText, unknown, Plant>;
  readonly task: Task;
}

export function PeriodField({ control, task }: Props) {
  const { t } = useFormat();
  const { field } = useController({ control, name: `periods.${task}.isOn` });
  const title = t(`plants.task.${task}`);
  return (
    <View role="group" aria-label={title}>
      <SwitchRow
        leading={<TaskIcon task={task} />}
        title={title}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value &&
        (['start', 'end'] as const).map((end) => (
          <View key={end}>
            <TextField
              control={control}
              name={`periods.${task}.${end}.weeks`}
              label={t(`plants.form.${end}`)}
              inputMode="numeric"
            />
            <ChoiceField
              hidesLabel
              control={control}
              name={`periods.${task}.${end}.side`}
              label={t(`plants.form.${end}`)}
              options={FROST_SIDES}
              textOf={(side) => t(`plants.form.${side}`)}
            />
          </View>
        ))}
    </View>
  );
}
