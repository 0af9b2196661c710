import { idsOf } from '../../collections';
import { addDays, earlierOf, type Day } from '../../measures/day';
import type { Planting } from '../../model/planting';
import { isFinishedBy, type Span } from '../../rules/span';
import { plantingDateOf } from '../selectors';
import { SELECT_TOOL, type Command } from '../state';
import { editSelection } from './put';

export const setPlantingDate =
  (day: Day): Command =>
  ({ today }) => ({ chosenDate: day === today ? null : day });

export const setDates = (dates: Partial<Span>): Command =>
  editSelection((selected) => selected.map((planting) => ({ ...planting, ...dates })));

/** Null goes back to editing. */
export const viewAsOf =
  (asOf: Day | null): Command =>
  () => ({ asOf, tool: SELECT_TOOL });

/** Selects plantings. If they are finished, the planting date goes back to a day that shows them. */
export const showPlantings =
  (plantings: readonly Planting[]): Command =>
  (state) => {
    const gone = plantings.filter((planting) => isFinishedBy(planting, plantingDateOf(state)));
    const lastDays = gone.flatMap(({ finishedOn }) => (finishedOn ? addDays(finishedOn, -1) : []));
    const chosenDate = lastDays.length ? lastDays.reduce(earlierOf) : state.chosenDate;
    return { chosenDate, selection: idsOf(plantings), tool: SELECT_TOOL, asOf: null };
  };
