import RBush from 'rbush';

import { idsOf } from '../collections';
import { footprintOf } from './footprint';
import { isFinishedBy, shareTime, type Span } from './span';
import { boxAt, type Box } from '../geometry/box';
import { liesInside, overlaps, shiftFootprint, signedDistance, type Footprint } from '../geometry/footprint';
import { ORIGIN, type Point } from '../geometry/point';
import type { Polygon } from '../geometry/polygon';
import type { Day } from '../measures/day';
import type { Planting } from '../model/planting';

export interface Occupant extends Box {
  readonly planting: Planting;
  readonly footprint: Footprint;
}

/** A bed's soil and the plantings on it, past and planned ones included, indexed by place. */
export interface Ground {
  readonly outline: Polygon;
  /** The plantings whose bounding boxes meet `box`, whatever their dates. */
  within(box: Box): Occupant[];
}

function toOccupant(planting: Planting): Occupant {
  const footprint = footprintOf(planting);
  const { minX, minY, maxX, maxY } = footprint.box;
  return { minX, minY, maxX, maxY, planting, footprint };
}

export function createGround(outline: Polygon, plantings: readonly Planting[]): Ground {
  const index = new RBush<Occupant>().load(plantings.map(toOccupant));
  return { outline, within: (box) => index.search(box) };
}

/** The same ground with some plantings lifted off it. It shares the index, so it costs nothing to make. */
export const groundWithout = (ground: Ground, ids: ReadonlySet<string>): Ground => ({
  outline: ground.outline,
  within: (box) => ground.within(box).filter(({ planting }) => !ids.has(planting.id)),
});

export const groundFrom = (ground: Ground, day: Day): Ground => ({
  outline: ground.outline,
  within: (box) => ground.within(box).filter(({ planting }) => !isFinishedBy(planting, day)),
});

/** The same ground with a few plantings added or moved. */
export function groundWith(ground: Ground, plantings: readonly Planting[]): Ground {
  const rest = groundWithout(ground, idsOf(plantings));
  const added = createGround(ground.outline, plantings);
  return { outline: ground.outline, within: (box) => rest.within(box).concat(added.within(box)) };
}

/** The plantings near `box` that hold their ground at some time during `span`. */
export const occupantsDuring = (ground: Ground, box: Box, span: Span): Occupant[] =>
  ground.within(box).filter(({ planting }) => shareTime(planting, span));

export const plantingsOn = (ground: Ground, point: Point, span: Span): Planting[] =>
  occupantsDuring(ground, boxAt(point), span)
    .filter(({ footprint }) => signedDistance(footprint, point) < 0)
    .map(({ planting }) => planting);

export const isTaken = (ground: Ground, point: Point, span: Span): boolean =>
  plantingsOn(ground, point, span).length > 0;

const isFree = (ground: Ground, footprint: Footprint, span: Span): boolean =>
  !occupantsDuring(ground, footprint.box, span).some((other) => overlaps(footprint, other.footprint)) &&
  liesInside(footprint, ground.outline);

/** Whether a group, moved as one by `offset`, stands on free soil. Its members are not compared with each other. */
export const fitsAt = (ground: Ground, group: readonly Planting[], offset: Point = ORIGIN): boolean =>
  group.every((planting) => isFree(ground, shiftFootprint(footprintOf(planting), offset), planting));
