import { Button } from '@/components/ui/Button';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useCatalogue } from '@/hooks/useGarden';
import { leaveTool } from '@/services/plan/commands/modes';
import { placeAnywhere } from '@/services/plan/commands/place';

import { PanelHeading } from './PanelHeading';

export function PlacePanel({ plantId }: { readonly plantId: string }) {
  const format = useFormat();
  const { t } = format;
  const { run } = usePlanEditor();
  const plant = useCatalogue().get(plantId);
  return (
    <>
      <PanelHeading
        plant={plant}
        title={`${format.plant(plant)} · ${format.spacing(plant)}`}
        detail={t(`plan.place.${plant.placement}`)}
      >
        <Button label={t('common.done')} onPress={() => run(leaveTool)} />
      </PanelHeading>
      <Button
        look="plain"
        icon="auto-fix"
        label={t('plan.place.anywhere')}
        onPress={() => run(placeAnywhere(plantId))}
      />
    </>
  );
}
