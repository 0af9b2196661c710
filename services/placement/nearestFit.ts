import { minBy } from '../collections';
import { blockerOf, blocks, type Blocker, type Obstacle } from './blocker';
import { boxesMeet } from '../geometry/box';
import { closestOnCurve, intersectCurves } from '../geometry/curve';
import { liesInside, overlaps, shiftFootprint } from '../geometry/footprint';
import { distance, ORIGIN, type Point } from '../geometry/point';
import { edgesOf } from '../geometry/polygon';
import type { Planting } from '../model/planting';
import { footprintOf } from '../rules/footprint';
import { occupantsDuring, type Ground } from '../rules/ground';

interface Obstruction {
  readonly key: string;
  readonly member: Planting;
  readonly obstacles: readonly Obstacle[];
}

function findObstruction(ground: Ground, group: readonly Planting[], offset: Point): Obstruction | null {
  for (const member of group) {
    const moved = shiftFootprint(footprintOf(member), offset);
    const other = occupantsDuring(ground, moved.box, member).find(({ footprint }) =>
      overlaps(moved, footprint),
    );
    if (other) return { key: `${member.id} ${other.planting.id}`, member, obstacles: [other.footprint] };
    if (!liesInside(moved, ground.outline))
      return { key: member.id, member, obstacles: edgesOf(ground.outline) };
  }
  return null;
}

/**
 * The offset nearest to `wanted` at which a group stands on free soil, or null if there is none within reach.
 *
 * The answer is exact, so it finds a gap that is only just large enough. It lies on the rim of a blocker, at the
 * point nearest to `wanted` or where two rims cross. Blockers are learnt one at a time, from what obstructs the
 * nearest candidate so far, so a large group in a full bed never needs one for each of its pairs.
 */
export function nearestFit(
  ground: Ground,
  group: readonly Planting[],
  wanted = ORIGIN,
  reach = Infinity,
): Point | null {
  const met = new Set<string>();
  const blockers: Blocker[] = [];
  let candidates = [{ offset: wanted, away: 0 }];

  function learn(blocker: Blocker) {
    candidates = candidates.filter(({ offset }) => !blocks(blocker, offset));
    const near = blockers.filter(({ box }) => boxesMeet(box, blocker.box));
    const consider = (offset: Point) => {
      const away = distance(offset, wanted);
      if (away > reach || blocks(blocker, offset) || near.some((other) => blocks(other, offset))) return;
      candidates.push({ offset, away });
    };
    for (const curve of blocker.rim) {
      consider(closestOnCurve(wanted, curve));
      for (const other of near)
        for (const otherCurve of other.rim) intersectCurves(curve, otherCurve).forEach(consider);
    }

    blockers.push(blocker);
  }

  for (;;) {
    const nearest = minBy(candidates, ({ away }) => away);
    if (!nearest) return null;
    const obstruction = findObstruction(ground, group, nearest.offset);
    if (!obstruction) return nearest.offset;

    candidates.splice(candidates.indexOf(nearest), 1);
    if (met.has(obstruction.key)) continue;
    met.add(obstruction.key);
    for (const obstacle of obstruction.obstacles) learn(blockerOf(footprintOf(obstruction.member), obstacle));
  }
}
