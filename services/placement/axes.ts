import { minBy, unique } from '../collections';
import { direction, normalizeDegrees } from '../geometry/angle';
import { extentAlong, type Extent } from '../geometry/footprint';
import type { Point } from '../geometry/point';
import type { Planting } from '../model/planting';
import { perObject } from '../perObject';
import { footprintOf } from '../rules/footprint';

const TILTS = [0, 15, -15, 30, -30, 45];

export function groupExtent(group: readonly Planting[], axis: Point): Extent {
  const extents = group.map((planting) => extentAlong(footprintOf(planting), axis));
  return [Math.min(...extents.map(([min]) => min)), Math.max(...extents.map(([, max]) => max))];
}

export function breadthAlong(group: readonly Planting[], axis: Point): number {
  const [min, max] = groupExtent(group, axis);
  return max - min;
}

const CLEARLY_LOOSER = 1.2;

/**
 * How far a group as a whole is turned. Its areas decide, and if they disagree it has no angle. Round plants' pictures
 * may have been turned one by one, so where they differ, or the group plainly lies level, its tightest box decides.
 */
export const angleOf = perObject((group: readonly Planting[]): number | null => {
  const areas = group.filter(({ shape }) => shape === 'polygon');
  const [angle = 0, ...others] = unique((areas.length ? areas : group).map(({ rotationDeg }) => rotationDeg));
  if (areas.length) return others.length ? null : angle;
  if (!angle && !others.length) return 0;
  const boxArea = (degrees: number) =>
    Math.round(breadthAlong(group, direction(degrees)) * breadthAlong(group, direction(degrees + 90)));
  const tightest = minBy(TILTS, boxArea) ?? 0;
  const liesLevel = tightest === 0 && boxArea(angle) > CLEARLY_LOOSER * boxArea(0);
  return others.length || liesLevel ? tightest : angle;
});

export const isRound = (group: readonly Planting[]): boolean =>
  group.length === 1 && group[0]?.shape === 'circle';

/**
 * How far a group's own axes are tilted from the screen's, from −45° up to 45°. A lone round plant has
 * no axes, however its picture is turned.
 */
export function tiltOf(group: readonly Planting[]): number {
  return isRound(group) ? 0 : (normalizeDegrees((angleOf(group) ?? 0) + 45) % 90) - 45;
}
