import { PlantPicture } from '@/components/plants/PlantPicture';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/contexts/format';
import { useBed, useCatalogue, useGarden } from '@/hooks/useGarden';
import type { Planting } from '@/services/model/planting';
import { totalCount } from '@/services/rules/count';
import { movesIn } from '@/services/rules/moves';
import { spanAround } from '@/services/rules/span';

interface Props {
  readonly planting: Planting;
  /** All the plantings that it stands for. */
  readonly group?: readonly Planting[];
}

export function PlantingSummary({ planting, group = [planting] }: Props) {
  const format = useFormat();
  const plant = useCatalogue().get(planting.plantId);
  const { lifeOf } = useGarden(({ plantings }) => movesIn(plantings));
  const detail = [useBed(planting.bedId)?.name, format.span(spanAround(group.map(lifeOf)))]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      leading={<PlantPicture plant={plant} size={56} />}
      title={format.times(format.plant(plant), totalCount(group))}
      detail={detail}
    />
  );
}
