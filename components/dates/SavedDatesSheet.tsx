import { useOverlay } from '@/components/ui/Overlay';
import { useFormat } from '@/contexts/format';
import { useBedPlantings, useCatalogue, useChangeGarden, useGarden } from '@/hooks/useGarden';
import { clashProblem, datesProblem } from '@/services/forms/dates';
import { putPlantings } from '@/services/garden/plantings';
import type { Planting } from '@/services/model/planting';
import { movesIn } from '@/services/rules/moves';
import { redate } from '@/services/rules/redate';
import type { Span } from '@/services/rules/span';

import { DatesSheet } from './DatesSheet';

interface Props {
  readonly bedId: string;
  readonly plantings: readonly Planting[];
  readonly suggested?: Partial<Span>;
}

/** Away from the plan there is no draft, so new dates are saved at once, and must not clash. */
export function SavedDatesSheet({ bedId, plantings, suggested }: Props) {
  const format = useFormat();
  const { close } = useOverlay();
  const changeGarden = useChangeGarden();
  const catalogue = useCatalogue();
  const bed = useBedPlantings(bedId);
  const harvests = useGarden((garden) => garden.harvests);

  function problemOf(dates: Partial<Span>) {
    const redated = redate(plantings, dates, bed);
    return datesProblem(format, redated, bed, harvests) ?? clashProblem(format, redated, bed, catalogue);
  }
  function apply(dates: Partial<Span>) {
    void changeGarden(putPlantings(redate(plantings, dates, bed)));
    close();
  }
  return (
    <DatesSheet
      purpose="edit"
      spans={plantings.map(movesIn(bed).lifeOf)}
      suggested={suggested}
      problemOf={problemOf}
      onApply={apply}
    />
  );
}
