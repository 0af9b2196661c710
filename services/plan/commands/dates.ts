import { idsOf } from '../../collections';
import { addDays, earlierOf, laterOf, type Day } from '../../measures/day';
import type { Planting } from '../../model/planting';
import { redate, toFinishOn } from '../../rules/redate';
import { isFinishedBy, spanAround, type Span } from '../../rules/span';
import { plantingDateOf, selectedOf } from '../selectors';
import { SELECT_TOOL, type Command, type PlanState } from '../state';
import { harvestsOfSelection } from './remove';
import { withPlantings } from '../draft';
export const setPlantingDate =
  (day: Day): Command =>
  ({ today }) => ({ chosenDate: day === today ? null : day });

/** Finishing sets only the end. */
export type DatesPurpose = 'edit' | 'finish';

export function redatedSelection(state: PlanState, dates: Partial<Span>, purpose: DatesPurpose): Planting[] {
  const selected = selectedOf(state);
  return redate(
    purpose === 'finish' && dates.finishedOn
      ? toFinishOn(dates.finishedOn, selected, state.draft.plantings)
      : selected,
    dates,
    state.draft.plantings,
  );
}

export const setDates =
  (dates: Partial<Span>, purpose: DatesPurpose = 'edit'): Command =>
  (state) => ({ draft: withPlantings(state.draft, redatedSelection(state, dates, purpose)) });

/** The planting date, unless the selection starts, or was still harvested, after it. */
export function suggestedEnd(state: PlanState): Day {
  const harvestDays = harvestsOfSelection(state).map(({ date }) => date);
  return [plantingDateOf(state), spanAround(selectedOf(state)).plantedOn, ...harvestDays].reduce(laterOf);
}

/** Null goes back to editing. */
export const viewAsOf =
  (asOf: Day | null): Command =>
  () => ({ asOf, tool: SELECT_TOOL });

/** Selects plantings. If all are finished, the planting date goes back to a day that shows them. */
export const showPlantings =
  (plantings: readonly Planting[]): Command =>
  (state) => {
    const gone = plantings.filter((planting) => isFinishedBy(planting, plantingDateOf(state)));
    const lastDays = gone.flatMap(({ finishedOn }) => (finishedOn ? addDays(finishedOn, -1) : []));
    const chosenDate =
      lastDays.length && gone.length === plantings.length ? lastDays.reduce(earlierOf) : state.chosenDate;
    return { chosenDate, selection: idsOf(plantings), tool: SELECT_TOOL, asOf: null };
  };
