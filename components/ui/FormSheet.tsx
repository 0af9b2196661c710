import type { PropsWithChildren } from 'react';

import { useFormat } from '@/contexts/format';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  readonly title: string;
  readonly hint: string;
  readonly submitLabel?: string;
  onSubmit(): void;
}

export function FormSheet({ title, hint, submitLabel, onSubmit, children }: Props) {
  const { t } = useFormat();
  return (
    <Sheet
      title={title}
      content="form"
      actions={<Button label={submitLabel ?? t('common.apply')} onPress={() => onSubmit()} />}
    >
      <Text variant="caption" color="muted">
        {hint}
      </Text>
      {children}
    </Sheet>
  );
}
