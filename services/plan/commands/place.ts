import { boxAround, boxCenter, boxHeight, boxWidth } from '../../geometry/box';
import { ORIGIN, type Point } from '../../geometry/point';
import { edgesOf, polygonContains } from '../../geometry/polygon';
import { roundToStep } from '../../geometry/scalar';
import { distanceToSegment } from '../../geometry/segment';
import { FINE_STEP_CM } from '../../measures/units';
import type { Planting } from '../../model/planting';
import { nearestFit } from '../../placement/nearestFit';
import { sizeOf } from '../../rules/footprint';
import { isTaken } from '../../rules/ground';
import { createPlanting, moveAll } from '../edits';
import { groundOf, originOf } from '../selectors';
import { NO_SELECTION, SELECT_TOOL, type Change, type Command, type PlanState } from '../state';
import { put } from './put';

export const arm =
  (plantId: string): Command =>
  () => ({ tool: { name: 'place', plantId }, selection: NO_SELECTION, asOf: null });

function newPlanting(state: PlanState, plantId: string, { x, y }: Point): Planting {
  const bed = boxAround(state.draft.outline.vertices);
  const step = FINE_STEP_CM[state.units];
  const center = {
    x: bed.minX + roundToStep(x - bed.minX, step),
    y: bed.minY + roundToStep(y - bed.minY, step),
  };
  const room = { width: boxWidth(bed), depth: boxHeight(bed) };
  return createPlanting(state.catalogue.get(plantId), center, room, originOf(state));
}

/** A single plant stays armed for the next tap; an area is placed once, ready to be sized. */
const setDown = (state: PlanState, planting: Planting, offset: Point | null): Change => ({
  ...put(state, moveAll([planting], offset ?? ORIGIN)),
  tool: planting.shape === 'circle' ? state.tool : SELECT_TOOL,
});

/** `slackCm` lets a tap on the timber count as one just inside it. */
export const placeAt =
  (plantId: string, point: Point, slackCm = 0): Command =>
  (state) => {
    const ground = groundOf(state);
    const isOnTimber = edgesOf(ground.outline).some((wall) => distanceToSegment(point, wall) <= slackCm);
    if (!isOnTimber && !polygonContains(ground.outline, point)) return { notice: 'outsideBed' };

    const planting = newPlanting(state, plantId, point);

    // Half the diagonal is how far it has to go when the very corner of the bed is tapped.
    const { width, depth } = sizeOf(planting);
    const reach = Math.hypot(width, depth) / 2 + slackCm + FINE_STEP_CM[state.units];
    return setDown(
      state,
      planting,
      isTaken(ground, point, planting) ? null : nearestFit(ground, [planting], ORIGIN, reach),
    );
  };

/** Places without a touch, on the free soil nearest to the bed's top left. */
export const placeAnywhere =
  (plantId: string): Command =>
  (state) => {
    const bed = boxAround(state.draft.outline.vertices);
    const planting = newPlanting(state, plantId, boxCenter(bed));
    const offset = nearestFit(groundOf(state), [planting], { x: -boxWidth(bed) / 2, y: -boxHeight(bed) / 2 });
    return { ...setDown(state, planting, offset), reveal: true, notice: offset ? undefined : 'noRoom' };
  };
