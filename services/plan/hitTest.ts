import { adviceOf } from './advice';
import { HANDLE_PX, handlesOf, type Handle } from './handles';
import { groundOf, plantingDateOf, selectedOf, shownSetOf } from './selectors';
import type { PlanState } from './state';
import { placeSymbols, SYMBOL_PX } from './symbols';
import { screenDistance, toScreen, type View } from '../canvas/camera';
import type { Touch } from '../canvas/surface';
import { TARGET_RADIUS_PX } from '../canvas/thresholds';
import { minBy, sortBy } from '../collections';
import { rotate } from '../geometry/angle';
import { boxAt } from '../geometry/box';
import { signedDistance } from '../geometry/footprint';
import { distance, subtract } from '../geometry/point';
import { laterOf } from '../measures/day';
import type { Planting } from '../model/planting';
import { footprintOf, sizeOf } from '../rules/footprint';
import { isTaken } from '../rules/ground';
import { onwardsFrom } from '../rules/span';

/** Symbols and frames lie on plantings, which must stay easy to select, so their targets are kept small. */
const SYMBOL_REACH_PX = SYMBOL_PX / 2 + 2;
const FRAME_REACH_PX = 4;
const BODY_RADIUS_PX = 10;

/** A planting's target is its own outline, widened to 44 points where it is narrower than that. */
function isOnTarget(planting: Planting, { point, pxPerCm }: Touch): boolean {
  const { width, depth } = sizeOf(planting);
  const reach = (size: number) => Math.max(size / 2, TARGET_RADIUS_PX / pxPerCm);
  if (planting.shape === 'circle') return distance(point, planting.center) <= reach(width);
  const { x, y } = rotate(subtract(point, planting.center), -planting.rotationDeg);
  return Math.abs(x) <= reach(width) && Math.abs(y) <= reach(depth);
}

function targetsAt(state: PlanState, touch: Touch): Planting[] {
  return groundOf(state)
    .within(boxAt(touch.point, (Math.SQRT2 * TARGET_RADIUS_PX) / touch.pxPerCm))
    .map(({ planting }) => planting)
    .filter((planting) => isOnTarget(planting, touch) && shownSetOf(state).has(planting));
}

/** The plantings under a touch, what grows first leading. With none under it, the nearest whose target it is on. */
export function plantingsAt(state: PlanState, touch: Touch): Planting[] {
  const toOutline = (planting: Planting) => signedDistance(footprintOf(planting), touch.point);
  const targets = sortBy(targetsAt(state, touch), toOutline);
  const under = sortBy(
    targets.filter((planting) => toOutline(planting) < 0),
    ({ center }) => distance(center, touch.point),
  );
  return under.length
    ? sortBy(under, ({ plantedOn }) => laterOf(plantedOn, plantingDateOf(state)))
    : targets.slice(0, 1);
}

export const isOnPlanting = (state: PlanState, { point }: Touch): boolean =>
  isTaken(groundOf(state), point, onwardsFrom(plantingDateOf(state)));

export const isOnSelection = (state: PlanState, touch: Touch): boolean =>
  targetsAt(state, touch).some(({ id }) => state.selection.has(id));

/** There are none while taps place plants or gather a selection, since a handle would be in their way. */
export const showsHandles = ({ tool, asOf }: PlanState): boolean =>
  !asOf && tool.name !== 'place' && tool.name !== 'multiSelect';

export function handleAt(state: PlanState, view: View, touch: Touch): Handle | undefined {
  const handles = showsHandles(state)
    ? handlesOf(selectedOf(state), view, groundOf(state), plantingDateOf(state))
    : [];
  const handle = minBy(handles, ({ at }) => distance(at, touch.point));
  if (!handle) return undefined;
  // Over a planting, a handle takes only what it covers, so that the planting can still be grabbed.
  const reachPx = isOnPlanting(state, touch) ? HANDLE_PX[handle.kind] / 2 + 2 : TARGET_RADIUS_PX;
  if (distance(handle.at, touch.point) * touch.pxPerCm > reachPx) return undefined;
  return handle.kind === 'resize' && isOnSelection(state, touch) ? undefined : handle;
}

/** The plantings that the symbol under a touch is about. */
export function symbolAt(state: PlanState, view: View, { point }: Touch): readonly Planting[] | undefined {
  const touched = toScreen(view.camera, point);
  return placeSymbols(adviceOf(state), view).find(({ at }) => screenDistance(at, touched) <= SYMBOL_REACH_PX)
    ?.plantings;
}

function isOnFrame(state: PlanState, planting: Planting, { point, pxPerCm }: Touch): boolean {
  const { width, depth } = sizeOf(planting);
  const hasBody = (Math.min(width, depth) / 2) * pxPerCm >= BODY_RADIUS_PX + FRAME_REACH_PX;
  const isOnOutline = Math.abs(signedDistance(footprintOf(planting), point)) * pxPerCm <= FRAME_REACH_PX;
  const { links, warnings } = adviceOf(state);
  return (
    hasBody &&
    isOnOutline &&
    [links, warnings].some((found) => found.some((each) => each.planting === planting))
  );
}

export function frameAt(state: PlanState, touch: Touch): readonly Planting[] | undefined {
  const near = groundOf(state).within(boxAt(touch.point, FRAME_REACH_PX / touch.pxPerCm));
  const framed = near.map(({ planting }) => planting).filter((planting) => isOnFrame(state, planting, touch));
  return framed.length ? framed : undefined;
}
