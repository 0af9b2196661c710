import type { PropsWithChildren } from 'react';

import { useFormat } from '@/contexts/format';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  readonly title: string;
  readonly hint: string;
  readonly submitLabel?: string;
  readonly isBlocked?: boolean;
  onSubmit(): void;
}

export function FormSheet({ title, hint, submitLabel, isBlocked, onSubmit, children }: Props) {
  const { t } = useFormat();
  return (
    <Sheet
      title={title}
      content="form"
      actions={
        <Button label={submitLabel ?? t('common.apply')} disabled={isBlocked} onPress={() => onSubmit()} />
      }
    >
      <Text variant="caption" color="muted">
        {hint}
      </Text>
      {children}
    </Sheet>
  );
}
