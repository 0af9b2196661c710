import { handlesOf, type Handle } from './handles';
import { groundOf, plantingDateOf, selectedOf, shownOf } from './selectors';
import type { PlanState } from './state';
import type { View } from '../canvas/camera';
import type { Touch } from '../canvas/surface';
import { TARGET_RADIUS_PX } from '../canvas/thresholds';
import { minBy } from '../collections';
import { rotate } from '../geometry/angle';
import { boxAt } from '../geometry/box';
import { signedDistance } from '../geometry/footprint';
import { distance, subtract } from '../geometry/point';
import type { Planting } from '../model/planting';
import { footprintOf, sizeOf } from '../rules/footprint';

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
    .filter((planting) => isOnTarget(planting, touch) && shownOf(state).includes(planting));
}

/** The planting under a touch, or else the nearest whose target it is on. Of overlapping ones, the most central. */
export function plantingAt(state: PlanState, touch: Touch): Planting | undefined {
  const targets = targetsAt(state, touch);
  const toOutline = (planting: Planting) => signedDistance(footprintOf(planting), touch.point);
  const under = targets.filter((planting) => toOutline(planting) <= 0);
  return minBy(under, ({ center }) => distance(center, touch.point)) ?? minBy(targets, toOutline);
}

export const isOnSelection = (state: PlanState, touch: Touch): boolean =>
  targetsAt(state, touch).some(({ id }) => state.selection.has(id));

/** There are none while taps place plants or gather a selection, since a handle would be in their way. */
export const showsHandles = ({ tool }: PlanState): boolean =>
  tool.name !== 'place' && tool.name !== 'multiSelect';

export function handleAt(state: PlanState, view: View, touch: Touch): Handle | undefined {
  const handles = showsHandles(state)
    ? handlesOf(selectedOf(state), view, groundOf(state), plantingDateOf(state))
    : [];
  const handle = minBy(handles, ({ at }) => distance(at, touch.point));
  if (!handle || distance(handle.at, touch.point) * touch.pxPerCm > TARGET_RADIUS_PX) return undefined;
  return handle.kind === 'resize' && isOnSelection(state, touch) ? undefined : handle;
}
