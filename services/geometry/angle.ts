import { ORIGIN, type Point } from './point';

/** Right, down, left, up. */
export const AXES: readonly Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];

/** The same angle from 0 up to, but not including, 360. */
export const normalizeDegrees = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** The same angle above −180 and up to 180. */
export const signedDegrees = (degrees: number): number => 180 - normalizeDegrees(180 - degrees);

/** The unit offset at a clockwise angle from the x axis. Quarter turns are exact, so flush stays flush. */
export function direction(degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return AXES[normalizeDegrees(degrees) / 90] ?? { x: Math.cos(radians), y: Math.sin(radians) };
}

export const degreesOf = (offset: Point): number => (Math.atan2(offset.y, offset.x) * 180) / Math.PI;

export function rotate(point: Point, degrees: number, pivot: Point = ORIGIN): Point {
  const { x: cos, y: sin } = direction(degrees);
  const x = point.x - pivot.x;
  const y = point.y - pivot.y;
  return { x: pivot.x + x * cos - y * sin, y: pivot.y + x * sin + y * cos };
}
