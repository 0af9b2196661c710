import { visibleBox, type View } from '../canvas/camera';
import { SCREEN_EDGE_PX, TARGET_RADIUS_PX } from '../canvas/thresholds';
import { minBy } from '../collections';
import { AXES, direction, rotate } from '../geometry/angle';
import { boxAt, boxContains, boxesMeet, growBox } from '../geometry/box';
import { add, distance, type Point } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import type { Day } from '../measures/day';
import type { Planting } from '../model/planting';
import { perObject } from '../perObject';
import { angleOf, groupExtent } from '../placement/axes';
import { boundsOf, type Size } from '../rules/footprint';
import { isTaken, type Ground } from '../rules/ground';
import { onwardsFrom } from '../rules/span';

/** The rectangle around a selection, turned with it. */
export interface SelectionBox extends Size {
  readonly center: Point;
  readonly rotationDeg: number;
}

export type Handle =
  | { readonly kind: 'rotate'; readonly at: Point; readonly stemFrom: Point }
  | { readonly kind: 'resize'; readonly at: Point; readonly side: Point };

export const HANDLE_PX = { rotate: 30, resize: 16 };

const RESIZE_GAP_PX = 13;
const ROTATE_GAP_PX = 34;
const ROTATE_PAST_RESIZE_GAP_PX = RESIZE_GAP_PX + 2 * TARGET_RADIUS_PX;

const TOP = { x: 0, y: -1 };
const BOTTOM_RIGHT = { x: 1, y: 1 };
const ROTATE_SIDES = [TOP, { x: 0, y: 1 }, { x: 1, y: 0 }, { x: -1, y: 0 }];

export const selectionBoxOf = perObject((group: readonly Planting[]): SelectionBox => {
  const rotationDeg = angleOf(group) ?? 0;
  const [left, right] = groupExtent(group, direction(rotationDeg));
  const [top, bottom] = groupExtent(group, direction(rotationDeg + 90));
  const center = rotate({ x: (left + right) / 2, y: (top + bottom) / 2 }, rotationDeg);
  return { center, rotationDeg, width: right - left, depth: bottom - top };
});

/** Where a selection's handles are, both to draw them and to tell which one was touched. */
export function handlesOf(group: readonly Planting[], view: View, ground: Ground, day: Day): Handle[] {
  if (!boxesMeet(boundsOf(group), visibleBox(view))) return [];
  const { center, width, depth, rotationDeg } = selectionBoxOf(group);
  const cmPerPx = 1 / view.camera.pxPerCm;
  const onSide = (side: Point, reachOf: (half: number) => number) =>
    add(center, rotate({ x: side.x * reachOf(width / 2), y: side.y * reachOf(depth / 2) }, rotationDeg));
  // Outside the touch target, so that even a tiny area can be both moved and resized.
  const outside = (side: Point, gapPx: number) =>
    onSide(side, (half) => Math.max(half, TARGET_RADIUS_PX * cmPerPx) + gapPx * cmPerPx);

  const isOneArea = group.length === 1 && group[0]?.shape === 'polygon';
  const resizeHandles = (isOneArea ? [...AXES, BOTTOM_RIGHT] : []).map((side): Handle => ({
    kind: 'resize',
    side,
    at: outside(side, RESIZE_GAP_PX),
  }));

  const gapPx = isOneArea ? ROTATE_PAST_RESIZE_GAP_PX : ROTATE_GAP_PX;
  const inReach = growBox(visibleBox(view), -SCREEN_EDGE_PX * cmPerPx);
  const reachable = ROTATE_SIDES.filter((each) => boxContains(inReach, boxAt(outside(each, gapPx))));
  const side =
    reachable.find((each) => !isTaken(ground, outside(each, gapPx), onwardsFrom(day))) ?? reachable[0];
  const toReach = ({ x, y }: Point) => ({
    x: clamp(x, inReach.minX, inReach.maxX),
    y: clamp(y, inReach.minY, inReach.maxY),
  });
  // With no side in reach, the handle is pulled onto the screen from the side that leaves it furthest from the body.
  const chosen =
    side ?? minBy(ROTATE_SIDES, (each) => -distance(toReach(outside(each, gapPx)), center)) ?? TOP;
  return [
    { kind: 'rotate', at: toReach(outside(chosen, gapPx)), stemFrom: onSide(chosen, (half) => half) },
    ...resizeHandles,
  ];
}
