import { breadthAlong } from './axes';
import { blockerOf } from './blocker';
import { rotate } from '../geometry/angle';
import { intersectCurves } from '../geometry/curve';
import { extentAlong } from '../geometry/footprint';
import { length, ORIGIN, scale, type Point } from '../geometry/point';
import { TOLERANCE_CM } from '../geometry/tolerance';
import type { Planting } from '../model/planting';
import { footprintOf } from '../rules/footprint';

/**
 * How far a copy of a group must go in one direction to clear the group for good. There the two touch,
 * which for a staggered or slanted group is nearer than its full breadth.
 */
export function pitchAlong(group: readonly Planting[], way: Point): number {
  const sideways = rotate(way, 90);
  const members = group.map(footprintOf).map((footprint) => ({
    footprint,
    along: extentAlong(footprint, way),
    across: extentAlong(footprint, sideways),
  }));
  const rearFirst = [...members].sort((a, b) => a.along[0] - b.along[0]);
  const frontFirst = [...members].sort((a, b) => b.along[1] - a.along[1]);

  let pitch = 0;
  for (const copy of rearFirst) {
    for (const source of frontFirst) {
      const atMost = source.along[1] - copy.along[0];
      if (atMost <= pitch + TOLERANCE_CM) break;
      const shared = Math.min(copy.across[1], source.across[1]) - Math.max(copy.across[0], source.across[0]);
      if (shared <= TOLERANCE_CM) continue;
      const path = { from: ORIGIN, to: scale(way, 2 * atMost) };
      const exits = blockerOf(copy.footprint, source.footprint).rim.flatMap((curve) =>
        intersectCurves(path, curve),
      );
      pitch = Math.max(pitch, ...exits.map(length));
    }
  }
  return pitch || breadthAlong(group, way);
}
