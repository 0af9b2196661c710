import { marginsOf, panBy, type Camera, type ScreenPoint, type View } from './camera';
import { EDGE_PAN_PX_PER_SECOND, EDGE_PAN_ZONE_PX } from './thresholds';
import type { Box } from '../geometry/box';
import { clamp } from '../geometry/scalar';

/** Panning ends once the bed's wall has come this far into view, so that a drag never loses the bed. */
const WALL_IN_VIEW_PX = 2 * EDGE_PAN_ZONE_PX;

/** Moves the view while a drag is held near its edge. It goes by time, so any frame rate covers the same distance. */
export function edgePan(view: View, content: Box, finger: ScreenPoint, elapsedMs: number): Camera {
  const { left, top, right, bottom } = marginsOf(view, content);
  const pull = (toEdgePx: number, marginPx: number) => {
    const depth = clamp(1 - toEdgePx / EDGE_PAN_ZONE_PX, 0, 1);
    return clamp(WALL_IN_VIEW_PX - marginPx, 0, (depth * EDGE_PAN_PX_PER_SECOND * elapsedMs) / 1000);
  };
  return panBy(
    view.camera,
    pull(finger.left, left) - pull(view.viewport.width - finger.left, right),
    pull(finger.top, top) - pull(view.viewport.height - finger.top, bottom),
  );
}
