import type { Size } from './footprint';
import { TOLERANCE_CM } from '../geometry/tolerance';
import type { Planting, Spacing } from '../model/planting';

/** Keeps a product of inch lengths, such as 23.999999999, from losing a plant. */
const ROUNDING_ALLOWANCE = 1e-6;

/** Neither side of an area may be shorter than the in-row spacing. */
const holdsOnePlant = ({ width, depth }: Size, { inRow }: Spacing): boolean =>
  Math.min(width, depth) >= inRow - TOLERANCE_CM;

export function countInArea(size: Size, spacing: Spacing): number {
  if (!holdsOnePlant(size, spacing)) return 0;
  const cells = (size.width * size.depth) / (spacing.inRow * spacing.betweenRows);
  return Math.max(1, Math.floor(cells + ROUNDING_ALLOWANCE));
}

export const totalCount = (plantings: readonly Planting[]): number =>
  plantings.reduce((sum, { count }) => sum + count, 0);
