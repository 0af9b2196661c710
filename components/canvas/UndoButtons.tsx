import { IconButton } from '@/components/ui/IconButton';
import { useFormat } from '@/contexts/format';
import type { UndoStack } from '@/services/undo';

interface Props {
  readonly stack: UndoStack<unknown>;
  onUndo(): void;
  onRedo(): void;
}

export function UndoButtons({ stack, onUndo, onRedo }: Props) {
  const { t } = useFormat();
  return (
    <>
      <IconButton icon="undo" label={t('common.undo')} disabled={!stack.past.length} onPress={onUndo} />
      <IconButton icon="redo" label={t('common.redo')} disabled={!stack.future.length} onPress={onRedo} />
    </>
  );
}
