import { Dialog } from '@/components/ui/Dialog';
import { useOverlay } from '@/components/ui/Overlay';
import { useFormat } from '@/contexts/format';
import { useBedPlantings, useChangeGarden, useGarden } from '@/hooks/useGarden';
import { idsOf } from '@/services/collections';
import { deleteBed } from '@/services/garden/beds';
import type { Bed } from '@/services/model/bed';
import { harvestsOf } from '@/services/rules/moves';

export function DeleteBedDialog({ bed }: { readonly bed: Bed }) {
  const { t } = useFormat();
  const { close } = useOverlay();
  const changeGarden = useChangeGarden();
  const plantings = useBedPlantings(bed.id);
  const harvests = harvestsOf(
    useGarden((garden) => garden.harvests),
    idsOf(plantings),
  );

  function remove() {
    changeGarden(deleteBed(bed.id));
    close();
  }
  const contents = {
    plantings: t('common.plantings', { count: plantings.length }),
    harvests: t('common.harvests', { count: harvests.length }),
  };
  return (
    <Dialog
      title={t('common.deleteNamed', { name: bed.name })}
      message={plantings.length ? t('beds.deletePlanted', contents) : t('beds.deleteEmpty')}
      actions={[{ label: t('common.delete'), look: 'danger', onPress: remove }]}
    />
  );
}
