import memoizeOne from 'memoize-one';

import { lazy } from '../lazy';
import { adviceInHand } from './advice';
import type { Drag, Press } from '../canvas/surface';
import { SNAP_REACH_PX } from '../canvas/thresholds';
import { idsOf, minBy } from '../collections';
import { inWholeCells, moveAll, resizeArea, ROTATE_STEP_DEG, rotateAll } from './edits';
import type { Lifted, Preview, ReshapePreview } from './preview';
import { groundOf, groundUnder, plantingDateOf, shownSetOf } from './selectors';
import type { PlanState } from './state';
import { degreesOf, normalizeDegrees, rotate } from '../geometry/angle';
import { boxAround, boxCenter, boxCorners, growBox } from '../geometry/box';
import { overlaps, polygonFootprint } from '../geometry/footprint';
import { subtract, type Point } from '../geometry/point';
import { roundToStep } from '../geometry/scalar';
import { TOLERANCE_CM } from '../geometry/tolerance';
import { laterOf } from '../measures/day';
import { FINE_STEP_CM } from '../measures/units';
import type { Planting } from '../model/planting';
import { angleOf } from '../placement/axes';
import { measureClearance, shiftTape, tapesAround, type Clearance } from '../placement/clearance';
import { snapOffset } from '../placement/snap';
import { findMisfits } from '../rules/fit';
import { boundsOf, footprintOf, pivotOf, sizeOf } from '../rules/footprint';
import type { Ground } from '../rules/ground';
import { onwardsFrom } from '../rules/span';

/** A gap narrower than this would read as zero. */
const SMALLEST_SHOWN_GAP_CM = 0.2;

function lift(
  state: PlanState,
  group: readonly Planting[],
): { ground: Ground; holdAs(plantings: Planting[]): Lifted } {
  const ids = idsOf(group);
  const ground = groundUnder(state, group);
  return {
    ground,
    holdAs: (plantings) => ({
      ids,
      plantings,
      misfits: findMisfits(ground, plantings),
      advice: lazy(() => adviceInHand(state, plantings)),
    }),
  };
}

/** The narrower open gap on each axis. */
const nearestGaps = (clearances: readonly Clearance[]) =>
  (['x', 'y'] as const).flatMap(
    (axis) =>
      minBy(
        clearances.filter(({ way, cm }) => way[axis] && cm > SMALLEST_SHOWN_GAP_CM),
        ({ cm }) => cm,
      ) ?? [],
  );

export function moveDrag(state: PlanState, sources: readonly Planting[], press: Press): Drag<Preview> {
  const { ground, holdAs } = lift(state, sources);
  // Guides and distances refer only to what is on the screen and shares the bed with the group.
  const plantedOn = sources.map((source) => source.plantedOn).reduce(laterOf, plantingDateOf(state));
  const span = onwardsFrom(plantedOn);
  const body = { center: boxCenter(boundsOf(sources)), tapes: tapesAround(sources.map(footprintOf)), span };
  const stepCm = FINE_STEP_CM[state.units];

  return ({ point, pxPerCm }) => {
    const wanted = subtract(point, press.point);
    const { offset, magnets } = state.isSnapping
      ? snapOffset({ ground, group: sources, body, wanted, stepCm, reach: SNAP_REACH_PX / pxPerCm })
      : { offset: wanted, magnets: [] };
    const lifted = holdAs(moveAll(sources, offset));
    // On top of another planting, the gaps to yet others mean nothing.
    const tapes = lifted.misfits.some(({ overlapped }) => overlapped.length) ? [] : body.tapes;
    const clearances = nearestGaps(
      tapes.flatMap((tape) => measureClearance(ground, shiftTape(tape, offset), span) ?? []),
    );
    return {
      kind: 'move',
      ...lifted,
      sources,
      isCopy: !!press.alt,
      offset,
      magnets,
      clearances,
    };
  };
}

export function rotateDrag(state: PlanState, group: readonly Planting[], press: Press): Drag<Preview> {
  const { holdAs } = lift(state, group);
  const pivot = pivotOf(group);
  const bearingOf = (point: Point) => degreesOf(subtract(point, pivot));
  // Between two steps the preview stays the same object, so nothing is drawn again.
  const turnBy = memoizeOne((degrees: number): ReshapePreview => ({
    kind: 'rotate',
    ...holdAs(rotateAll(group, degrees)),
    degrees: (angleOf(group) ?? 0) + degrees,
  }));
  return ({ point }) =>
    turnBy(normalizeDegrees(roundToStep(bearingOf(point) - bearingOf(press.point), ROTATE_STEP_DEG)));
}

export function resizeDrag(state: PlanState, area: Planting, side: Point, press: Press): Drag<Preview> {
  const { holdAs } = lift(state, [area]);
  const old = sizeOf(area);
  const resizeTo = memoizeOne((width: number, depth: number): ReshapePreview => ({
    kind: 'resize',
    ...holdAs([resizeArea(area, { width, depth }, side)]),
    degrees: area.rotationDeg,
  }));
  return ({ point }) => {
    const pull = rotate(subtract(point, press.point), -area.rotationDeg);
    const { width, depth } = inWholeCells(
      { width: old.width + side.x * pull.x, depth: old.depth + side.y * pull.y },
      area,
    );
    return resizeTo(side.x ? width : old.width, side.y ? depth : old.depth);
  };
}

export function boxDrag(state: PlanState, press: Press): Drag<Preview> {
  const shown = shownSetOf(state);
  return ({ point }) => {
    // A stroke along a row is a box too, however thin.
    const box = growBox(boxAround([press.point, point]), TOLERANCE_CM);
    const net = polygonFootprint(boxCorners(box));
    const caught = groundOf(state)
      .within(box)
      .filter(({ planting, footprint }) => shown.has(planting) && overlaps(net, footprint));
    return { kind: 'box', box, caught: caught.map(({ planting }) => planting) };
  };
}
