import { useShallow } from 'zustand/react/shallow';

import { DatesSheet } from '@/components/dates/DatesSheet';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { usePlan, useSelection } from '@/hooks/usePlan';
import { datesProblem } from '@/services/forms/dates';
import { laterOf } from '@/services/measures/day';
import { setDates } from '@/services/plan/commands/dates';
import { harvestsOfSelection } from '@/services/plan/commands/remove';
import { plantingDateOf } from '@/services/plan/selectors';

export function SelectionDatesSheet({ purpose }: { readonly purpose: 'edit' | 'finish' }) {
  const format = useFormat();
  const { run } = usePlanEditor();
  const { selected } = useSelection();
  const all = usePlan(({ draft }) => draft.plantings);
  const harvests = usePlan(useShallow(harvestsOfSelection));
  const finishedOn = [
    ...selected.map(({ plantedOn }) => plantedOn),
    ...harvests.map(({ date }) => date),
  ].reduce(laterOf, usePlan(plantingDateOf));
  return (
    <DatesSheet
      purpose={purpose}
      plantings={selected}
      suggested={purpose === 'finish' ? { finishedOn } : {}}
      problemOf={(redated) => datesProblem(format, redated, all, harvests)}
      onApply={(dates) => run(setDates(dates))}
    />
  );
}
