import { normalizeDegrees, rotate } from '../geometry/angle';
import { add, type Point } from '../geometry/point';
import { laterOf, type Day } from '../measures/day';
import type { Plant } from '../model/plant';
import type { Planting } from '../model/planting';
import { angleOf } from '../placement/axes';
import { countInArea } from '../rules/count';
import { pivotOf, rectangleOf, sizeOf, type Size } from '../rules/footprint';

export const ROTATE_STEP_DEG = 15;

/** What new plantings are given. */
export interface Origin {
  readonly bedId: string;
  readonly plantingDate: Day;
  readonly newId: () => string;
}

/** A new area is about this large, in whole cells, and has at least two cells each way if the bed has the room. */
const NEW_AREA: Size = { width: 30, depth: 20 };

export function createPlanting(plant: Plant, center: Point, room: Size, origin: Origin): Planting {
  const spacing = { inRow: plant.spacingInRow, betweenRows: plant.spacingBetweenRows };
  const single: Planting = {
    id: origin.newId(),
    bedId: origin.bedId,
    plantId: plant.id,
    shape: 'circle',
    center,
    rotationDeg: 0,
    polygon: null,
    count: 1,
    spacing,
    plantedOn: origin.plantingDate,
    finishedOn: null,
  };
  if (plant.placement === 'single') return single;

  const sideOf = (side: keyof Size, cell: number) =>
    cell * Math.min(Math.max(2, Math.round(NEW_AREA[side] / cell)), Math.floor(room[side] / cell));
  const size = inWholeCells(
    { width: sideOf('width', spacing.inRow), depth: sideOf('depth', spacing.betweenRows) },
    single,
  );
  return { ...single, shape: 'polygon', polygon: rectangleOf(size), count: countInArea(size, spacing) };
}

/** The nearest size in whole spacing cells that still holds a plant. */
export function inWholeCells({ width, depth }: Size, { spacing }: Planting): Size {
  const round = (cm: number, cell: number) =>
    cell * Math.max(Math.ceil(spacing.inRow / cell), Math.round(cm / cell));
  return { width: round(width, spacing.inRow), depth: round(depth, spacing.betweenRows) };
}

/** `side` says which edges move, along the area's own axes: 1 for right or bottom, −1 for left or top. */
export function resizeArea(area: Planting, size: Size, side: Point): Planting {
  const old = sizeOf(area);
  const shift = { x: (side.x * (size.width - old.width)) / 2, y: (side.y * (size.depth - old.depth)) / 2 };
  return {
    ...area,
    center: add(area.center, rotate(shift, area.rotationDeg)),
    polygon: rectangleOf(size),
    count: countInArea(size, area.spacing),
  };
}

export const moveAll = (group: readonly Planting[], offset: Point): Planting[] =>
  group.map((planting) => ({ ...planting, center: add(planting.center, offset) }));

/** Turns a group as one body. The mean of its centres is the same afterwards, so repeated turns do not drift. */
export function rotateAll(group: readonly Planting[], degrees: number): Planting[] {
  const pivot = pivotOf(group);
  return group.map((planting) => ({
    ...planting,
    center: rotate(planting.center, degrees, pivot),
    rotationDeg: normalizeDegrees(planting.rotationDeg + degrees),
  }));
}

/** A group turns back as one body. Areas at different angles each straighten where they stand. */
export const straightenAll = (group: readonly Planting[]): Planting[] =>
  rotateAll(group, -(angleOf(group) ?? 0)).map((planting) => ({ ...planting, rotationDeg: 0 }));

/** Copies on the same spot. Their new ids leave harvests and earlier moves with the source. */
export const copyAll = (group: readonly Planting[], { bedId, plantingDate, newId }: Origin): Planting[] =>
  group.map(({ movedFromId, ...source }) => {
    const plantedOn = laterOf(plantingDate, source.plantedOn);
    const finishedOn = source.finishedOn !== null && source.finishedOn > plantedOn ? source.finishedOn : null;
    return { ...source, id: newId(), bedId, plantedOn, finishedOn };
  });
