import { tiltOf } from './axes';
import { minBy, sortBy } from '../collections';
import { fillOffsets } from './fill';
import { pitchAlong } from './pitch';
import { freeInRow } from './rows';
import { direction } from '../geometry/angle';
import { length, scale, type Point } from '../geometry/point';
import type { Planting } from '../model/planting';
import type { Ground } from '../rules/ground';

export const PATTERNS = ['row', 'squares', 'staggered'] as const;

/** Each direction of a row, as clockwise angles from the group's own x axis. */
const ROW_ANGLES = {
  leftAndRight: [0, 180],
  upAndDown: [90, 270],
  left: [180],
  right: [0],
  up: [270],
  down: [90],
};
export type RowDirection = keyof typeof ROW_ANGLES;

export interface RepeatOptions {
  readonly pattern: (typeof PATTERNS)[number];
  readonly direction: RowDirection;
  readonly gapCm: number;
  /** The number of copies in a row. Null means as many as fit. */
  readonly count: number | null;
}

function rowOffsets(ground: Ground, group: readonly Planting[], options: RepeatOptions): Point[] {
  const offsets = ROW_ANGLES[options.direction].flatMap((angle) => {
    const way = direction(angle + tiltOf(group));
    return [...freeInRow(ground, group, scale(way, pitchAlong(group, way) + options.gapCm))];
  });
  return sortBy(offsets, length).slice(0, options.count ?? undefined);
}

/** One offset for each copy of the group. All of them fit, on the ground and with each other. */
export const repeatOffsets = (ground: Ground, group: readonly Planting[], options: RepeatOptions): Point[] =>
  options.pattern === 'row'
    ? rowOffsets(ground, group, options)
    : fillOffsets(ground, group, options.pattern === 'staggered', options.gapCm);

/** The longest full row through the group. */
export function suggestRepeat(ground: Ground, group: readonly Planting[]): RepeatOptions {
  const across: RepeatOptions = { pattern: 'row', direction: 'leftAndRight', gapCm: 0, count: null };
  const along: RepeatOptions = { ...across, direction: 'upAndDown' };
  return minBy([across, along], (options) => -rowOffsets(ground, group, options).length) ?? across;
}
