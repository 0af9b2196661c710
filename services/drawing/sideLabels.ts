import { toScreen, toWorld, type ScreenPoint, type View } from '../canvas/camera';
import { createCrowd, pillSize, type Spot } from '../canvas/crowding';
import { minBy, sortBy } from '../collections';
import { rotate } from '../geometry/angle';
import { add, scale, subtract, unit } from '../geometry/point';
import { edgesOf, signedArea, type Polygon } from '../geometry/polygon';
import { clamp } from '../geometry/scalar';
import { distanceToSegment, segmentLength } from '../geometry/segment';

export interface SideLabel extends Spot {
  readonly index: number;
  readonly text: string;
}

interface SideLabelRequest {
  readonly corners: Polygon;
  readonly isClosed: boolean;
  readonly view: View;
  readonly fontPx: number;
  textOf(lengthCm: number): string;
}

const CORNER_HANDLE_PX = 26;
const WALL_GAP_PX = 11;

/** Outside each side if there is room, else inside it. A side with no room at all waits for the gardener to zoom in. */
export function placeSideLabels({ corners, isClosed, view, fontPx, textOf }: SideLabelRequest): SideLabel[] {
  const { camera, viewport } = view;
  const handles = corners.map((corner) => ({
    at: toScreen(camera, corner),
    width: CORNER_HANDLE_PX,
    height: CORNER_HANDLE_PX,
  }));
  const crowd = createCrowd(viewport, handles);
  const toOutside = signedArea(corners) >= 0 ? -90 : 90;
  const sides = edgesOf(corners)
    .slice(0, isClosed ? undefined : -1)
    .map((side, index) => ({ ...side, index }));

  // Short sides have the fewest places to choose from, so they choose first.
  const labels = sortBy(sides, segmentLength).flatMap(({ from, to, index }) => {
    const text = textOf(segmentLength({ from, to }));
    const size = pillSize(text, fontPx);
    const outward = rotate(unit(subtract(to, from)), toOutside);
    const reach = WALL_GAP_PX + (Math.abs(outward.x) * size.width + Math.abs(outward.y) * size.height) / 2;
    const places = [1, 1.2, -1, -1.2, 0, 2].flatMap((factor) =>
      [0.5, 0.32, 0.68].map((share) => {
        const { left, top } = toScreen(camera, add(from, scale(subtract(to, from), share)));
        const wanted = left + outward.x * reach * factor;
        const onScreen = clamp(wanted, size.width / 2 + 2, viewport.width - size.width / 2 - 2);
        return {
          left: Math.abs(wanted - onScreen) < size.width ? onScreen : wanted,
          top: top + outward.y * reach * factor,
        };
      }),
    );
    const nearestSide = (at: ScreenPoint) =>
      minBy(sides, (side) => distanceToSegment(toWorld(camera, at), side));
    const spot = crowd.claim(
      size,
      places.filter((at) => nearestSide(at)?.index === index),
    );
    return spot ? { ...spot, index, text } : [];
  });
  return sortBy(labels, ({ index }) => index);
}
