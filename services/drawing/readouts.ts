import { screenDistance, toScreen, type Placing, type ScreenPoint, type View } from '../canvas/camera';
import { previewOf, type CanvasState } from '../canvas/canvas';
import { midpoint } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import type { Format } from '../i18n/format';
import { perObject } from '../perObject';
import type { Clearance } from '../placement/clearance';
import { sizeText } from '../plan/describe';
import type { Preview } from '../plan/preview';
import { totalCount } from '../rules/count';

/** A readout nearer to the finger than this would be under it. */
const FINGER_PX = 64;
const READOUT_HALF_WIDTH_PX = 46;
const READOUT_HEIGHT_PX = 28;

const LINE_PX = 1.5;

const OUT_OF_SIGHT: ScreenPoint = { left: -1000, top: -1000 };

const onScreen = (
  { left, top }: ScreenPoint,
  { viewport }: View,
  halfWidth = READOUT_HALF_WIDTH_PX,
): ScreenPoint => ({
  left: clamp(left, halfWidth, viewport.width - halfWidth),
  top: clamp(top, READOUT_HEIGHT_PX / 2, viewport.height - READOUT_HEIGHT_PX / 2),
});

/** Above the finger, since the hand is below it; at the top of the canvas, to one side. */
function clearOfFinger(finger: ScreenPoint, view: View): ScreenPoint {
  const halfWidth = 2 * READOUT_HALF_WIDTH_PX;
  if (finger.top > FINGER_PX)
    return onScreen({ left: finger.left, top: finger.top - FINGER_PX }, view, halfWidth);
  const side = finger.left < view.viewport.width / 2 ? 1 : -1;
  return onScreen(
    { left: finger.left + side * (FINGER_PX + READOUT_HALF_WIDTH_PX), top: finger.top },
    view,
    halfWidth,
  );
}

/** Each distance goes on the middle of its line, unless the finger or the other distance is there. */
function placeDistances(clearances: readonly Clearance[], finger: ScreenPoint, view: View) {
  const placed: ScreenPoint[] = [];
  const isFree = (spot: ScreenPoint) =>
    screenDistance(spot, finger) >= FINGER_PX - 1 &&
    placed.every(
      (at) =>
        Math.abs(at.top - spot.top) >= READOUT_HEIGHT_PX ||
        Math.abs(at.left - spot.left) >= 2 * READOUT_HALF_WIDTH_PX,
    );
  const fromFinger = (x: number, y: number) => ({
    left: finger.left + x * FINGER_PX,
    top: finger.top + y * FINGER_PX,
  });

  for (const { from, to, way } of clearances) {
    const spots = [
      toScreen(view.camera, midpoint(from, to)),
      fromFinger(1.25 * way.x, way.y),
      fromFinger(0.5 * way.x, -1),
      ...[-1.25, 1.25].map((x) => fromFinger(x, 0.5 * way.y)),
    ];
    const at = spots.map((spot) => onScreen(spot, view)).find(isFree);
    placed.push(at ?? OUT_OF_SIGHT);
  }
  return placed;
}

const placesIn = perObject((state: CanvasState<Preview>): ScreenPoint[] => {
  if (state.gesture.name !== 'dragging') return [];
  const { preview, finger } = state.gesture;
  return preview.kind === 'move'
    ? placeDistances(preview.clearances, finger.at, state)
    : [clearOfFinger(finger.at, state)];
});

export const readoutPlace = (state: CanvasState<Preview>, index: number): ScreenPoint =>
  placesIn(state)[index] ?? OUT_OF_SIGHT;

const clearanceOf = (preview: Preview | null, index: number) =>
  preview?.kind === 'move' ? preview.clearances[index] : undefined;

/** The side of the square that is stretched into the line that shows a distance. */
export const TAPE_PX = 100;

export function tapePlacing(state: CanvasState<Preview>, index: number): Placing {
  const clearance = clearanceOf(previewOf(state), index);
  const from = clearance ? toScreen(state.camera, clearance.from) : OUT_OF_SIGHT;
  const to = clearance ? toScreen(state.camera, clearance.to) : OUT_OF_SIGHT;
  return {
    left: Math.min(from.left, to.left) - LINE_PX / 2,
    top: Math.min(from.top, to.top) - LINE_PX / 2,
    scaleX: (Math.abs(to.left - from.left) + LINE_PX) / TAPE_PX,
    scaleY: (Math.abs(to.top - from.top) + LINE_PX) / TAPE_PX,
  };
}

/** A move shows up to two distances, a turn its angle, and a resize its size and count. */
export function readoutText(preview: Preview | null, index: number, format: Format): string {
  const clearance = clearanceOf(preview, index);
  if (clearance) return format.length(clearance.cm);
  if (index > 0) return '';
  if (preview?.kind === 'rotate') return format.angle(preview.degrees);
  if (preview?.kind !== 'resize') return '';
  return `${sizeText(format, preview.plantings)} · ${format.t('common.plants', { count: totalCount(preview.plantings) })}`;
}
