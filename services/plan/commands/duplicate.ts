import { idsOf } from '../../collections';
import { boxAround, boxCenter, boxesMeet, boxHeight, boxWidth } from '../../geometry/box';
import { distance, length, subtract, type Point } from '../../geometry/point';
import { TOLERANCE_CM } from '../../geometry/tolerance';
import { MAX_COPIES } from '../../model/limits';
import type { Planting } from '../../model/planting';
import { findCopySpot } from '../../placement/duplicate';
import { nearestFit } from '../../placement/nearestFit';
import { boundsOf, pivotOf } from '../../rules/footprint';
import { moveAll, copyAll } from '../edits';
import { misfitsOf } from '../misfits';
import { groundOf, originOf } from '../selectors';
import { SELECT_TOOL, type Change, type Command, type PlanState } from '../state';
import { onSelection, put } from './put';

/** The step that the row has taken so far. Moving a copy by hand sets it. */
function stepSoFar(selected: readonly Planting[], state: PlanState): Point | null {
  const { trail } = state;
  if (trail?.copyIds.size !== selected.length || !selected.every(({ id }) => trail.copyIds.has(id)))
    return null;
  const pivot = pivotOf(selected);
  if (distance(pivot, trail.copyPivot) < TOLERANCE_CM) return trail.nextStep;
  const step = subtract(pivot, trail.sourcePivot);
  const fits = !misfitsOf(state).some(({ planting }) => trail.copyIds.has(planting.id));
  return fits && length(step) > TOLERANCE_CM ? step : null;
}

/** Where copies go that fit nowhere: in sight, and a little off their source so that both can be seen. */
function offsetWithoutRoom(copies: readonly Planting[], { draft }: PlanState): Point {
  const bed = boxAround(draft.outline.vertices);
  const bounds = boundsOf(copies);
  if (!boxesMeet(bed, bounds)) return subtract(boxCenter(bed), boxCenter(bounds));
  const shift = Math.min(boxWidth(bounds), boxHeight(bounds)) / 3;
  const inward = subtract(boxCenter(bed), boxCenter(bounds));
  return { x: inward.x < 0 ? -shift : shift, y: inward.y < 0 ? -shift : shift };
}

/** Sets copies down, and remembers how, so that Duplicate can carry on from them. */
export function putCopies(
  state: PlanState,
  copies: readonly Planting[],
  offset: Point | null,
  nextStep: Point | null,
): Change {
  const placed = moveAll(copies, offset ?? offsetWithoutRoom(copies, state));
  return {
    ...put(state, placed),
    trail: { copyIds: idsOf(placed), sourcePivot: pivotOf(copies), copyPivot: pivotOf(placed), nextStep },
    notice: offset ? undefined : 'noRoom',
  };
}

export const duplicate = onSelection((selected, state) => {
  if (selected.length > MAX_COPIES) return { notice: 'tooManyCopies' };
  const copies = copyAll(selected, originOf(state));
  const spot = findCopySpot(groundOf(state), copies, stepSoFar(selected, state));
  return { ...putCopies(state, copies, spot?.offset ?? null, spot?.nextStep ?? null), reveal: true };
});

/** Keeps the arrangement, on the free soil nearest to where it was copied from. */
export const paste =
  (clipboard: readonly Planting[]): Command =>
  (state) => {
    if (!clipboard.length) return {};
    if (clipboard.length > MAX_COPIES) return { notice: 'tooManyCopies' };
    const copies = copyAll(clipboard, originOf(state));
    const offset = nearestFit(groundOf(state), copies);
    return { ...putCopies(state, copies, offset, null), trail: null, tool: SELECT_TOOL, reveal: true };
  };
