import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { LengthField } from '@/components/ui/LengthField';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { usePlan, useSelection } from '@/hooks/usePlan';
import { lengthText } from '@/services/forms/length';
import { positionForm } from '@/services/forms/plan';
import { isRound } from '@/services/placement/axes';
import { moveTo, positionOf } from '@/services/plan/commands/move';

export function PositionSheet() {
  const format = useFormat();
  const { t } = format;
  const { run } = usePlanEditor();
  const outline = usePlan(({ draft }) => draft.outline);
  const { selected } = useSelection();
  const position = positionOf(selected, outline);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(positionForm(format, outline.vertices, position)),
    defaultValues: { x: lengthText(format, position.x), y: lengthText(format, position.y) },
  });
  const apply = handleSubmit((typed) => run(moveTo(typed)));
  return (
    <FormSheet
      title={t('plan.position.edit')}
      hint={t(isRound(selected) ? 'plan.position.toStem' : 'plan.position.toEdge')}
      onSubmit={apply}
    >
      <LengthField
        control={control}
        name="x"
        label={t('plan.position.fromLeft')}
        autoFocus
        onSubmit={apply}
      />
      <LengthField control={control} name="y" label={t('plan.position.fromTop')} onSubmit={apply} />
    </FormSheet>
  );
}
