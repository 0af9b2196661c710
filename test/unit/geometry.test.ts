import { Circle, point, Polygon } from '@flatten-js/core';
import * as fc from 'fast-check';

import { gapBetween, liesInside, overlaps } from '@/services/geometry/footprint';
import { polygonArea } from '@/services/geometry/polygon';
import { footprintOf, sizeOf } from '@/services/rules/footprint';

import { anyOutline, anyPlanting } from '../support/arbitraries';

/** The oracle has no tolerance, so cases that turn on less than this are left to the example tests. */
const MARGIN = 0.02;

const flatPolygon = (corners) => new Polygon(corners.map(({ x, y }) => [x, y]));

function flat(planting, grownBy = 0) {
  const { center, rotationDeg } = planting;
  const { width, depth } = sizeOf(planting);
  const middle = point(center.x, center.y);
  if (planting.shape === 'circle') return new Circle(middle, width / 2 + grownBy);
  const [x, y] = [width / 2 + grownBy, depth / 2 + grownBy];
  const upright = [
    { x: -x, y: -y },
    { x, y: -y },
    { x, y },
    { x: -x, y },
  ];
  return flatPolygon(upright)
    .rotate((rotationDeg * Math.PI) / 180)
    .translate({ x: center.x, y: center.y });
}

const middleOf = (shape) => shape.center ?? shape.box.center;

const meet = (a, b) => a.intersect(b).length > 0 || a.contains(middleOf(b)) || b.contains(middleOf(a));

describe('geometry agrees with @flatten-js/core', () => {
  test('on overlap and distance', () => {
    let overlapping = 0;
    fc.assert(
      fc.property(anyPlanting, anyPlanting, (a, b) => {
        const expected = meet(flat(a, -MARGIN), flat(b));
        fc.pre(expected === meet(flat(a, MARGIN), flat(b)));
        overlapping += expected;
        expect(overlaps(footprintOf(a), footprintOf(b))).toBe(expected);
        expect(gapBetween(footprintOf(a), footprintOf(b))).toBeCloseTo(
          expected ? 0 : flat(a).distanceTo(flat(b))[0],
          5,
        );
      }),
      { numRuns: 1500 },
    );
    expect(overlapping).toBeGreaterThan(50);
  });

  test('on containment in concave beds', () => {
    let inside = 0;
    fc.assert(
      fc.property(anyOutline, anyPlanting, (outline, planting) => {
        const bed = flatPolygon(outline);
        const holds = (shape) => bed.contains(middleOf(shape)) && !bed.intersect(shape).length;
        const expected = holds(flat(planting, MARGIN));
        fc.pre(expected === holds(flat(planting, -MARGIN)));
        inside += expected;
        expect(liesInside(footprintOf(planting), outline)).toBe(expected);
        expect(polygonArea(outline)).toBeCloseTo(bed.area());
      }),
      { numRuns: 1000 },
    );
    expect(inside).toBeGreaterThan(100);
  });
});
