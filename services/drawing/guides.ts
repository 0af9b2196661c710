import { PLAN_COLORS, type Ink } from './ink';
import { circlePath, segmentsPath } from './paths';
import { screenDistance, toScreen, type Camera, type ScreenPoint, type View } from '../canvas/camera';
import { rotate } from '../geometry/angle';
import { add, midpoint, scale, subtract, unit } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import type { Segment } from '../geometry/segment';
import type { Clearance } from '../placement/clearance';
import type { Guide } from '../placement/magnet';
import type { MovePreview } from '../plan/preview';

const END_TICK_PX = 4;

/** A readout nearer to the finger than this would be under it. */
const FINGER_PX = 64;
const READOUT_HALF_WIDTH_PX = 46;
const READOUT_HEIGHT_PX = 28;

function withEndTicks(camera: Camera, { from, to }: Segment): Segment[] {
  const tick = scale(rotate(unit(subtract(to, from)), 90), END_TICK_PX / camera.pxPerCm);
  return [{ from, to }, ...[from, to].map((end) => ({ from: add(end, tick), to: subtract(end, tick) }))];
}

export function drawGuides({ magnets, offset, clearances }: MovePreview, camera: Camera): Ink[] {
  const guides = magnets.flatMap((magnet) => magnet.guidesAt(offset));
  const ofKind = (wanted: Guide['kind']) => guides.filter(({ kind }) => kind === wanted);
  const measures = (segments: readonly Segment[]) =>
    segmentsPath(
      camera,
      segments.flatMap((each) => withEndTicks(camera, each)),
    );
  const stroke = PLAN_COLORS.guide;
  return [
    { id: 'clearances', d: measures(clearances), stroke: PLAN_COLORS.selection.line, strokeWidth: 1.5 },
    { id: 'guide-wall', d: segmentsPath(camera, ofKind('wall')), stroke, strokeWidth: 3 },
    { id: 'guide-centre', d: segmentsPath(camera, ofKind('centre')), stroke, strokeWidth: 1.5, dash: '2 5' },
    { id: 'guide-gap', d: measures(ofKind('gap')), stroke, strokeWidth: 2.5 },
    {
      id: 'guide-touch',
      d: ofKind('touch')
        .map(({ to }) => circlePath(camera, to, 4))
        .join(''),
      fill: stroke,
    },
  ];
}

const onScreen = (
  { left, top }: ScreenPoint,
  { viewport }: View,
  halfWidth = READOUT_HALF_WIDTH_PX,
): ScreenPoint => ({
  left: clamp(left, halfWidth, viewport.width - halfWidth),
  top: clamp(top, READOUT_HEIGHT_PX / 2, viewport.height - READOUT_HEIGHT_PX / 2),
});

/** Above the finger, since the hand is below it; at the top of the canvas, to one side. */
export function clearOfFinger(finger: ScreenPoint, view: View): ScreenPoint {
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
export function placeDistances(clearances: readonly Clearance[], finger: ScreenPoint, view: View) {
  const placed: { cm: number; at: ScreenPoint }[] = [];
  const isFree = (spot: ScreenPoint) =>
    screenDistance(spot, finger) >= FINGER_PX - 1 &&
    placed.every(
      ({ at }) =>
        Math.abs(at.top - spot.top) >= READOUT_HEIGHT_PX ||
        Math.abs(at.left - spot.left) >= 2 * READOUT_HALF_WIDTH_PX,
    );
  const fromFinger = (x: number, y: number) => ({
    left: finger.left + x * FINGER_PX,
    top: finger.top + y * FINGER_PX,
  });

  for (const { from, to, way, cm } of clearances) {
    const spots = [
      toScreen(view.camera, midpoint(from, to)),
      fromFinger(1.25 * way.x, way.y),
      fromFinger(0.5 * way.x, -1),
      ...[-1.25, 1.25].map((x) => fromFinger(x, 0.5 * way.y)),
    ];
    const at = spots.map((spot) => onScreen(spot, view)).find(isFree);
    if (at) placed.push({ cm, at });
  }
  return placed;
}
