import { DatesSheet } from '@/components/dates/DatesSheet';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { usePlan } from '@/hooks/usePlan';
import { datesProblem } from '@/services/forms/dates';
import { redatedSelection, setDates, suggestedEnd, type DatesPurpose } from '@/services/plan/commands/dates';
import { selectedOf } from '@/services/plan/selectors';
import { movesIn } from '@/services/rules/moves';

export function SelectionDatesSheet({ purpose }: { readonly purpose: DatesPurpose }) {
  const format = useFormat();
  const { run } = usePlanEditor();
  const state = usePlan((whole) => whole);
  const { plantings } = state.draft;
  return (
    <DatesSheet
      purpose={purpose}
      spans={selectedOf(state).map(movesIn(plantings).lifeOf)}
      suggested={purpose === 'finish' ? { finishedOn: suggestedEnd(state) } : {}}
      problemOf={(dates) =>
        datesProblem(format, redatedSelection(state, dates, purpose), plantings, state.harvests)
      }
      onApply={(dates) => run(setDates(dates, purpose))}
    />
  );
}
