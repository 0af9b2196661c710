import { MAX_PX_PER_CM, MIN_PX_PER_CM, MIN_VISIBLE_PX } from './thresholds';
import { boxCenter, boxHeight, boxWidth, type Box } from '../geometry/box';
import type { Point } from '../geometry/point';
import { clamp } from '../geometry/scalar';

/** A position on the canvas, in pixels. Its field names keep it from being mistaken for a `Point` in the bed. */
export interface ScreenPoint {
  readonly left: number;
  readonly top: number;
}

/** Where a view's top left corner goes, and how far the view is stretched from there. */
export interface Placing extends ScreenPoint {
  readonly scaleX?: number;
  readonly scaleY?: number;
}

export interface Viewport {
  readonly width: number;
  readonly height: number;
}

/** Where the bed's origin is on the canvas, and how large a centimetre is. */
export interface Camera extends ScreenPoint {
  readonly pxPerCm: number;
}

export interface View {
  readonly camera: Camera;
  readonly viewport: Viewport;
}

export const toScreen = (camera: Camera, { x, y }: Point): ScreenPoint => ({
  left: camera.left + x * camera.pxPerCm,
  top: camera.top + y * camera.pxPerCm,
});

export const toWorld = (camera: Camera, { left, top }: ScreenPoint): Point => ({
  x: (left - camera.left) / camera.pxPerCm,
  y: (top - camera.top) / camera.pxPerCm,
});

export const screenDistance = (a: ScreenPoint, b: ScreenPoint): number =>
  Math.hypot(a.left - b.left, a.top - b.top);

export const middleOf = ({ width, height }: Viewport): ScreenPoint => ({ left: width / 2, top: height / 2 });

/** The camera that shows a point of the bed at a given place on the canvas. */
export const pin = (point: Point, at: ScreenPoint, pxPerCm: number): Camera => ({
  pxPerCm,
  left: at.left - point.x * pxPerCm,
  top: at.top - point.y * pxPerCm,
});

export const panBy = (camera: Camera, left: number, top: number): Camera =>
  left || top ? { ...camera, left: camera.left + left, top: camera.top + top } : camera;

/** Zooming out ends where the content would be too small to find again. */
export function zoomedBy({ pxPerCm }: Camera, factor: number, content: Box): number {
  const smallest = (2 * MIN_VISIBLE_PX) / Math.max(boxWidth(content), boxHeight(content));
  return clamp(pxPerCm * factor, Math.min(smallest, pxPerCm), MAX_PX_PER_CM);
}

/** The part of the bed's plane that a view shows. */
export function visibleBox({ camera, viewport }: View): Box {
  const from = toWorld(camera, { left: 0, top: 0 });
  const to = toWorld(camera, { left: viewport.width, top: viewport.height });
  return { minX: from.x, minY: from.y, maxX: to.x, maxY: to.y };
}

export function fitCamera(content: Box, viewport: Viewport, marginPx: number): Camera {
  const roomAlong = (size: number) => Math.max(size / 2, size - 2 * marginPx);
  const fitting = Math.min(
    roomAlong(viewport.width) / boxWidth(content),
    roomAlong(viewport.height) / boxHeight(content),
  );
  return pin(boxCenter(content), middleOf(viewport), clamp(fitting || 0, MIN_PX_PER_CM, MAX_PX_PER_CM));
}

/** How far, in pixels, each side of a box lies inside the view: negative when it is beyond the edge. */
export function marginsOf({ camera, viewport }: View, box: Box) {
  const { left, top } = toScreen(camera, { x: box.minX, y: box.minY });
  const end = toScreen(camera, { x: box.maxX, y: box.maxY });
  return { left, top, right: viewport.width - end.left, bottom: viewport.height - end.top };
}

/** Pulls the camera back if the content has all but left the screen. */
export function keepInSight(view: View, content: Box): Camera {
  const { left, top, right, bottom } = marginsOf(view, content);
  const excess = (margin: number, size: number) =>
    Math.max(0, margin - Math.max(size / 2, size - MIN_VISIBLE_PX));
  const { width, height } = view.viewport;
  return panBy(
    view.camera,
    excess(right, width) - excess(left, width),
    excess(bottom, height) - excess(top, height),
  );
}

/** The least movement that shows all of a box. It zooms out only if it has to. */
export function reveal(view: View, box: Box, marginPx: number): Camera {
  const fitted = fitCamera(box, view.viewport, marginPx);
  if (fitted.pxPerCm < view.camera.pxPerCm) return fitted;
  const { left, top, right, bottom } = marginsOf(view, box);
  const lack = (margin: number) => Math.max(0, marginPx - margin);
  return panBy(view.camera, lack(left) - lack(right), lack(top) - lack(bottom));
}
