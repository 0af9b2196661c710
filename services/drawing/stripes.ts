import { sortBy } from '../collections';
import { rotate } from '../geometry/angle';
import { boxAround, boxCorners, type Box } from '../geometry/box';
import type { CircleFootprint } from '../geometry/footprint';
import { add, subtract, type Point } from '../geometry/point';
import { edgesOf, type Polygon } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';

/** Parallel lines, cut to a shape by hand: SVG patterns and masks misdraw on Android or cost a bitmap each. */
export interface Stripes {
  readonly degrees: number;
  readonly spacingCm: number;
  /** One of the lines runs through here. */
  readonly anchor: Point;
  /** Lines that miss this box are left out. */
  readonly visible: Box;
}

/** The points as seen with the anchor at the origin and the lines level. */
const levelled = (points: Polygon, { degrees, anchor }: Stripes) =>
  points.map((point) => rotate(subtract(point, anchor), -degrees));

function cut(stripes: Stripes, top: number, bottom: number, crossingsAt: (y: number) => number[]): Segment[] {
  const { degrees, spacingCm, anchor } = stripes;
  const visible = boxAround(levelled(boxCorners(stripes.visible), stripes));
  const segments: Segment[] = [];
  const first = Math.ceil(Math.max(top, visible.minY) / spacingCm) * spacingCm;
  for (let y = first; y < Math.min(bottom, visible.maxY); y += spacingCm) {
    const ends = crossingsAt(y).map((x) => add(anchor, rotate({ x, y }, degrees)));
    ends.forEach((to, index) => {
      const from = ends[index - 1];
      if (from && index % 2) segments.push({ from, to });
    });
  }
  return segments;
}

export function stripesInPolygon(polygon: Polygon, stripes: Stripes): Segment[] {
  const corners = levelled(polygon, stripes);
  const edges = edgesOf(corners);
  const { minY, maxY } = boxAround(corners);
  return cut(stripes, minY, maxY, (y) => {
    const crossed = edges.filter(({ from, to }) => from.y > y !== to.y > y);
    return sortBy(
      crossed.map(({ from, to }) => from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y)),
      (x) => x,
    );
  });
}

/** The anchor is taken to be the circle's centre. */
export const stripesInCircle = ({ radius }: CircleFootprint, stripes: Stripes): Segment[] =>
  cut(stripes, -radius, radius, (y) =>
    [-1, 1].map((sign) => sign * Math.sqrt(Math.max(0, radius ** 2 - y ** 2))),
  );
