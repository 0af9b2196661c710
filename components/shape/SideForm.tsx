import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { LengthField } from '@/components/ui/LengthField';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/contexts/format';
import { useShapeEditor } from '@/contexts/shapeEditor';
import { useLayout } from '@/hooks/useLayout';
import { sideForm } from '@/services/forms/bed';
import { lengthText } from '@/services/forms/length';
import { noteTyped, typeSide } from '@/services/outline/shapeState';

interface Props {
  readonly index: number;
  readonly lengthCm: number;
  readonly isFree: boolean;
}

export function SideForm({ index, lengthCm, isFree }: Props) {
  const format = useFormat();
  const { t } = format;
  const { height } = useLayout();
  const { run } = useShapeEditor();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(sideForm(format, lengthCm)),
    defaultValues: { length: lengthText(format, lengthCm) },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          run(noteTyped(sideForm(format, lengthCm).safeParse(values).data?.length ?? NaN)),
      }),
    [subscribe, run, format, lengthCm],
  );
  const apply = handleSubmit(({ length }) => run(typeSide(index, length)));
  return (
    <>
      <LengthField
        control={control}
        name="length"
        label={t('shape.insideLength')}
        autoFocus
        action={<Button label={t('common.apply')} onPress={apply} />}
        onSubmit={apply}
      />
      {height >= 620 && (
        <Text variant="caption" color="muted">
          {t(isFree ? 'shape.hint.freeSide' : 'shape.hint.squareSide')}
        </Text>
      )}
    </>
  );
}
