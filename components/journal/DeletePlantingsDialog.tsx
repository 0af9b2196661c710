import { Dialog } from '@/components/ui/Dialog';
import { useFormat } from '@/contexts/format';

interface Props {
  readonly name: string;
  readonly harvestCount: number;
  onConfirm(): void;
}

export function DeletePlantingsDialog({ name, harvestCount, onConfirm }: Props) {
  const { t } = useFormat();
  return (
    <Dialog
      title={t('common.deleteNamed', { name })}
      message={
        harvestCount ? t('journal.deleteHarvested', { count: harvestCount }) : t('journal.deletePlain')
      }
      actions={[{ label: t('common.delete'), look: 'danger', onPress: onConfirm }]}
    />
  );
}
