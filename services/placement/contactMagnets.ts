import { sortBy, uniqueBy } from '../collections';
import { blockerOf, blocks, type Obstacle } from './blocker';
import type { Guide, Magnet } from './magnet';
import { boxAround, boxesMeet, growBox, shiftBox } from '../geometry/box';
import { closestOnCurve } from '../geometry/curve';
import { bridgeBetween, shiftFootprint, type Footprint } from '../geometry/footprint';
import { distance, type Point } from '../geometry/point';
import { edgesOf } from '../geometry/polygon';
import { TOLERANCE_CM } from '../geometry/tolerance';
import type { Planting } from '../model/planting';
import { footprintOf } from '../rules/footprint';
import { occupantsDuring, type Ground } from '../rules/ground';

/** Every pair of them is tried, so their number is kept small. */
const MAX_CONTACTS = 6;

const guideFor = (moved: Footprint, obstacle: Obstacle): Guide =>
  'from' in obstacle ? { kind: 'wall', ...obstacle } : { kind: 'touch', ...bridgeBetween(moved, obstacle) };

/** The offsets within reach at which a member of the group touches a wall or a neighbour, nearest first. */
export function contactMagnets(
  ground: Ground,
  group: readonly Planting[],
  wanted: Point,
  reach: number,
): Magnet[] {
  const walls = edgesOf(ground.outline).map((wall, index) => ({
    id: `wall ${index}`,
    wall,
    box: boxAround([wall.from, wall.to]),
  }));
  const found: (Magnet & { closest: Point })[] = [];

  function addContact(id: string, footprint: Footprint, obstacle: Obstacle) {
    const blocker = blockerOf(footprint, obstacle);
    for (const curve of blocker.rim) {
      const closest = closestOnCurve(wanted, curve);
      if (distance(closest, wanted) > reach || blocks(blocker, closest)) continue;
      found.push({
        id,
        curve,
        closest,
        guidesAt: (offset) => [guideFor(shiftFootprint(footprint, offset), obstacle)],
      });
    }
  }

  for (const member of group) {
    const footprint = footprintOf(member);
    const near = growBox(shiftBox(footprint.box, wanted), reach);
    for (const { id, wall, box } of walls) if (boxesMeet(box, near)) addContact(id, footprint, wall);
    for (const other of occupantsDuring(ground, near, member))
      addContact(other.planting.id, footprint, other.footprint);
  }

  // A row along a wall touches it many times at one offset, which must not crowd out the other contacts.
  const distinct = uniqueBy(
    found,
    ({ closest: { x, y } }) => `${Math.round(x / TOLERANCE_CM)} ${Math.round(y / TOLERANCE_CM)}`,
  );
  return sortBy(distinct, ({ closest }) => distance(closest, wanted)).slice(0, MAX_CONTACTS);
}
