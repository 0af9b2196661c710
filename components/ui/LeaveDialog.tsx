import { useFormat } from '@/contexts/format';

import { Dialog } from './Dialog';

interface Props {
  /** Why Save is off, if it is. */
  readonly obstacle?: string;
  onSave(): void;
  onDiscard(): void;
}

export function LeaveDialog({ obstacle, onSave, onDiscard }: Props) {
  const { t } = useFormat();
  return (
    <Dialog
      title={t('common.leave.title')}
      message={obstacle ?? t('common.leave.message')}
      cancelLabel={t('common.leave.stay')}
      actions={[
        { label: t('common.leave.discard'), look: 'danger', onPress: onDiscard },
        { label: t('common.save'), disabled: obstacle !== undefined, onPress: onSave },
      ]}
    />
  );
}
