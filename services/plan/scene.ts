import memoizeOne from 'memoize-one';

import { without } from '../collections';
import { adviceAmong, adviceOf, type Advice } from './advice';
import type { Day } from '../measures/day';
import type { Planting } from '../model/planting';
import type { Misfit } from '../rules/fit';
import { repeatPreviewOf } from './commands/repeat';
import { misfitsOf } from './misfits';
import { selectedOf, shownDayOf, shownOf } from './selectors';
import type { PlanState, Selection } from './state';

type Plantings = readonly Planting[];

/** What a plan shows, apart from the bed itself. */
export interface Scene {
  readonly plantings: Plantings;
  readonly selected: Plantings;
  readonly hatched: Plantings;
  /** The copies that Repeat would add. */
  readonly proposed: Plantings;
  readonly advice: Advice;
  /** What starts after this day is drawn as planned. */
  readonly day: Day;
}

const compose = memoizeOne(
  (
    shown: Plantings,
    selected: Plantings,
    proposed: Plantings,
    misfits: readonly Misfit[],
    advice: Advice,
    day: Day,
    liftedIds?: Selection,
  ): Scene => {
    const isLifted = ({ id }: Planting) => !!liftedIds?.has(id);
    const plantings = without(shown, isLifted);
    const stillAtFault = misfits.filter(
      ({ crossesEdge, overlapped }) => crossesEdge || !overlapped.every(isLifted),
    );
    const offenders = new Set(stillAtFault.map(({ planting }) => planting));
    const scene = {
      plantings,
      selected,
      proposed,
      advice,
      day,
      hatched: plantings.filter((planting) => offenders.has(planting)),
    };
    return liftedIds
      ? { ...scene, selected: [], proposed: [], advice: adviceAmong(advice, (each) => !isLifted(each)) }
      : scene;
  },
);

/** The plan without whatever a drag has lifted off it. */
export const sceneOf = (state: PlanState, liftedIds?: Selection): Scene =>
  compose(
    shownOf(state),
    selectedOf(state),
    repeatPreviewOf(state).copies,
    misfitsOf(state),
    adviceOf(state),
    shownDayOf(state),
    liftedIds,
  );
