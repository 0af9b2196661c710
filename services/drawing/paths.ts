import type { Camera } from '../canvas/camera';
import type { Footprint } from '../geometry/footprint';
import { add, scale, subtract, unit, type Point } from '../geometry/point';
import { cornerAt, type Polygon } from '../geometry/polygon';
import type { Segment } from '../geometry/segment';

const tenths = (px: number) => Math.round(px * 10) / 10;

const coordinates = ({ left, top, pxPerCm }: Camera, { x, y }: Point) =>
  `${tenths(left + x * pxPerCm)} ${tenths(top + y * pxPerCm)}`;

export const moveTo = (camera: Camera, point: Point): string => `M${coordinates(camera, point)}`;

export const linePath = (camera: Camera, points: readonly Point[]): string =>
  points.length ? `M${points.map((point) => coordinates(camera, point)).join('L')}` : '';

export const polygonPath = (camera: Camera, corners: Polygon): string => `${linePath(camera, corners)}Z`;

export const segmentsPath = (camera: Camera, segments: readonly Segment[]): string =>
  segments.map(({ from, to }) => linePath(camera, [from, to])).join('');

export function circlePath(camera: Camera, center: Point, radiusPx: number): string {
  const r = tenths(Math.max(0.5, radiusPx));
  return `${moveTo(camera, center)}m-${r} 0a${r} ${r} 0 0 1 ${2 * r} 0a${r} ${r} 0 0 1-${2 * r} 0`;
}

const growRectangle = (corners: Polygon, cm: number) =>
  corners.map((corner, index) => {
    const awayFrom = (step: number) => unit(subtract(corner, cornerAt(corners, index + step)));
    return add(corner, scale(add(awayFrom(-1), awayFrom(1)), cm));
  });

/** The outline of a footprint, drawn `outsetPx` outside it. */
export const footprintPath = (camera: Camera, footprint: Footprint, outsetPx: number): string =>
  footprint.kind === 'circle'
    ? circlePath(camera, footprint.center, footprint.radius * camera.pxPerCm + outsetPx)
    : polygonPath(camera, growRectangle(footprint.corners, outsetPx / camera.pxPerCm));
