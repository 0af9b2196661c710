import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { LengthField } from '@/components/ui/LengthField';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useSelection } from '@/hooks/usePlan';
import { lengthText } from '@/services/forms/length';
import { areaSizeForm } from '@/services/forms/plan';
import { resizeTo } from '@/services/plan/commands/reshape';
import { selectionBoxOf } from '@/services/plan/handles';

export function SizeSheet() {
  const format = useFormat();
  const { t } = format;
  const { run } = usePlanEditor();
  const { selected } = useSelection();
  const size = selectionBoxOf(selected.slice(0, 1));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(areaSizeForm(format, selected, size)),
    defaultValues: { width: lengthText(format, size.width), depth: lengthText(format, size.depth) },
  });
  const apply = handleSubmit((typed) => run(resizeTo(typed)));
  return (
    <FormSheet title={t('plan.size.edit')} hint={t('plan.size.hint')} onSubmit={apply}>
      <LengthField control={control} name="width" label={t('plan.size.width')} autoFocus onSubmit={apply} />
      <LengthField control={control} name="depth" label={t('plan.size.depth')} onSubmit={apply} />
    </FormSheet>
  );
}
