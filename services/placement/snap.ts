import { sortBy } from '../collections';
import { alignmentMagnets, type Body } from './alignmentMagnets';
import { contactMagnets } from './contactMagnets';
import { lineAt, type Magnet } from './magnet';
import { nearestFit } from './nearestFit';
import { closestOnCurve, intersectCurves } from '../geometry/curve';
import { distance, type Point } from '../geometry/point';
import { roundToStep } from '../geometry/scalar';
import { TOLERANCE_CM } from '../geometry/tolerance';
import type { Planting } from '../model/planting';
import { fitsAt, type Ground } from '../rules/ground';

export interface Snap {
  readonly offset: Point;
  /** The magnets that hold the selection there. */
  readonly magnets: readonly Magnet[];
}

interface SnapRequest {
  readonly ground: Ground;
  readonly group: readonly Planting[];
  readonly body: Body;
  readonly wanted: Point;
  readonly reach: number;
  readonly stepCm: number;
}

type Line = Pick<Magnet, 'id' | 'curve'>;

const crossings = (some: readonly Line[], others: readonly Line[]) =>
  some.flatMap((a) => others.flatMap((b) => (a.id === b.id ? [] : intersectCurves(a.curve, b.curve))));

/** Snaps a group's offset as a whole. If the group fits at the wanted offset, it fits at the snapped one. */
export function snapOffset({ ground, group, body, wanted, reach, stepCm }: SnapRequest): Snap {
  const onGrid = { x: roundToStep(wanted.x, stepCm), y: roundToStep(wanted.y, stepCm) };
  const nearestFree = nearestFit(ground, group, wanted, Math.SQRT2 * reach);
  if (!nearestFree) return { offset: onGrid, magnets: [] };

  const contacts = contactMagnets(ground, group, wanted, reach);
  const alignments = alignmentMagnets(ground, body, wanted, reach);
  const grid = (['x', 'y'] as const).map((axis) => ({
    id: axis,
    curve: lineAt(axis, onGrid[axis], wanted, reach + stepCm),
  }));
  const byPriority = [
    () => crossings(contacts, contacts),
    () => crossings(contacts, alignments),
    () => crossings(contacts, grid),
    () => crossings(alignments, alignments),
    () => crossings(alignments, grid),
    () => [onGrid],
  ];

  for (const candidates of byPriority) {
    const near = candidates().filter((offset) => distance(offset, wanted) <= 2 * reach + stepCm);
    const offset = sortBy(near, (each) => distance(each, wanted)).find((each) => fitsAt(ground, group, each));
    if (!offset) continue;
    const holds = ({ curve }: Magnet) => distance(offset, closestOnCurve(offset, curve)) < TOLERANCE_CM;
    return { offset, magnets: [...contacts, ...alignments].filter(holds) };
  }
  return { offset: nearestFree === wanted ? wanted : onGrid, magnets: [] };
}
