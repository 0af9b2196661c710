import { editSelection } from './put';
import { boxAround } from '../../geometry/box';
import { scale, subtract, type Point } from '../../geometry/point';
import { FINE_STEP_CM, LARGE_STEP_CM } from '../../measures/units';
import type { Outline } from '../../model/bed';
import type { Planting } from '../../model/planting';
import { isRound } from '../../placement/axes';
import { boundsOf, pivotOf } from '../../rules/footprint';
import { moveAll } from '../edits';
import type { Command } from '../state';

export const WAYS = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};
export type Way = keyof typeof WAYS;

export const nudge = (way: Way, isLarge: boolean): Command =>
  editSelection((selected, { units }) =>
    moveAll(selected, scale(WAYS[way], (isLarge ? LARGE_STEP_CM : FINE_STEP_CM)[units])),
  );

/** As a tape reads from the left and top walls: to the stem of a single plant, and to the edge of anything else. */
export function positionOf(group: readonly Planting[], { vertices }: Outline): Point {
  const bed = boxAround(vertices);
  const { minX, minY } = boundsOf(group);
  return subtract(isRound(group) ? pivotOf(group) : { x: minX, y: minY }, { x: bed.minX, y: bed.minY });
}

export const moveTo = (position: Point): Command =>
  editSelection((selected, state) =>
    moveAll(selected, subtract(position, positionOf(selected, state.draft.outline))),
  );
