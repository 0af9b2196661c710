import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { TextField } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { LengthField } from '@/components/ui/LengthField';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { usePlan } from '@/hooks/usePlan';
import { lengthText } from '@/services/forms/length';
import { repeatForm } from '@/services/forms/plan';
import type { RepeatOptions } from '@/services/placement/repeat';
import { adjustRepeat } from '@/services/plan/commands/repeat';

export function RepeatSheet({ options }: { readonly options: RepeatOptions }) {
  const format = useFormat();
  const { t } = format;
  const { run } = usePlanEditor();
  const groupSize = usePlan(({ selection }) => selection.size);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(repeatForm(format, options.gapCm, groupSize)),
    defaultValues: { gapCm: lengthText(format, options.gapCm), count: String(options.count ?? '') },
  });
  const apply = handleSubmit((typed) => run(adjustRepeat(typed)));
  return (
    <FormSheet
      title={t('plan.repeat.title')}
      hint={t('plan.repeat.hint')}
      submitLabel={t('plan.repeat.preview')}
      onSubmit={apply}
    >
      <LengthField control={control} name="gapCm" label={t('plan.repeat.gap')} autoFocus onSubmit={apply} />
      {options.pattern === 'row' && (
        <TextField
          control={control}
          name="count"
          label={t('plan.repeat.count')}
          placeholder={t('plan.repeat.asManyAsFit')}
          inputMode="numeric"
          onSubmitEditing={apply}
        />
      )}
    </FormSheet>
  );
}
