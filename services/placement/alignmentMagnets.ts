import { minBy } from '../collections';
import { measureClearance, shiftTape, tapeFrom, type Clearance, type Tape } from './clearance';
import { lineAt, type Axis, type Guide, type Magnet } from './magnet';
import { boxAround, boxCenter, growBox } from '../geometry/box';
import { extentAlong } from '../geometry/footprint';
import { add, distance, dot, subtract, type Point } from '../geometry/point';
import { occupantsDuring, type Ground } from '../rules/ground';
import type { Span } from '../rules/span';

/** The dragged selection, before it is moved. */
export interface Body {
  readonly center: Point;
  readonly tapes: readonly Tape[];
  readonly span: Span;
}

interface Alignment extends Omit<Magnet, 'curve'> {
  /** How much further along the axis the selection has to go. */
  readonly shift: number;
}

/** Plantings further away than this many snap reaches offer no centre line: in a full bed, everything would. */
const CENTRE_LINE_RANGE = 30;

function centreLines(ground: Ground, body: Body, axis: Axis, wanted: Point, reach: number): Alignment[] {
  const center = add(body.center, wanted);
  const bed = boxAround(ground.outline);
  const middle = boxCenter(bed)[axis];
  const acrossBed: Guide = {
    kind: 'centre',
    from: { x: bed.minX, y: bed.minY, [axis]: middle },
    to: { x: bed.maxX, y: bed.maxY, [axis]: middle },
  };
  const ofBed = { id: `bed ${axis}`, shift: middle - center[axis], guidesAt: () => [acrossBed] };

  const { from, to } = lineAt(axis, center[axis], center, CENTRE_LINE_RANGE * reach);
  const inLine = occupantsDuring(ground, growBox(boxAround([from, to]), reach), body.span)
    .map(({ planting }) => planting.center)
    .filter((other) => Math.abs(other[axis] - center[axis]) <= reach);
  const nearest = minBy(inLine, (other) => distance(other, center));
  if (!nearest) return [ofBed];
  const guidesAt = (offset: Point): Guide[] => [
    { kind: 'centre', from: nearest, to: add(body.center, offset) },
  ];
  return [{ id: `centre ${axis} ${nearest[axis]}`, shift: nearest[axis] - center[axis], guidesAt }, ofBed];
}

function equalGaps(ground: Ground, body: Body, axis: Axis, wanted: Point, reach: number): Alignment[] {
  const sides = body.tapes
    .filter(({ way }) => way[axis])
    .flatMap((tape) => measureClearance(ground, shiftTape(tape, wanted), body.span) ?? []);
  const ownGap = ({ from, to }: Clearance, offset: Point): Guide => {
    const start = add(from, subtract(offset, wanted));
    return { kind: 'gap', from: start, to: { ...start, [axis]: to[axis] } };
  };

  const likeTheNextGap = sides.flatMap((side): Alignment[] => {
    const { from, way, neighbour } = side;
    const next = neighbour && measureClearance(ground, tapeFrom([neighbour], way), body.span);
    if (!neighbour || !next?.neighbour || next.cm < reach) return [];
    const [nearSide] = extentAlong(neighbour, way);
    const shift = (nearSide - dot(from, way) - next.cm) * way[axis];
    return [
      { id: `gap ${axis}`, shift, guidesAt: (offset) => [ownGap(side, offset), { ...next, kind: 'gap' }] },
    ];
  });

  const [ahead, behind] = sides;
  if (!ahead || !behind || ahead.cm + behind.cm < 2 * reach) return likeTheNextGap;
  const guidesAt = (offset: Point) => sides.map((side) => ownGap(side, offset));
  return [...likeTheNextGap, { id: `between ${axis}`, shift: (ahead.cm - behind.cm) / 2, guidesAt }];
}

/** The best line on each axis: through a centre, or where two gaps are equal. */
export function alignmentMagnets(ground: Ground, body: Body, wanted: Point, reach: number): Magnet[] {
  return (['x', 'y'] as const).flatMap((axis) => {
    const options = [centreLines, equalGaps].flatMap((find) => find(ground, body, axis, wanted, reach));
    const best = minBy(options, ({ shift }) => Math.abs(shift));
    if (!best || Math.abs(best.shift) > reach) return [];
    return { ...best, curve: lineAt(axis, wanted[axis] + best.shift, wanted, CENTRE_LINE_RANGE * reach) };
  });
}
