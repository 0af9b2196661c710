import type { ScreenPoint, Viewport } from './camera';
import { boxContains, boxesMeet, type Box } from '../geometry/box';

export interface Extent {
  readonly width: number;
  readonly height: number;
}

export interface Spot extends Extent {
  /** Its centre. */
  readonly at: ScreenPoint;
}

/** Text cannot be measured before it is laid out, so its size is estimated, generously. */
export const pillSize = (text: string, fontPx: number): Extent => ({
  width: text.length * fontPx * 0.56 + 18,
  height: fontPx * 1.35 + 6,
});

const boxOf = ({ at, width, height }: Spot): Box => ({
  minX: at.left - width / 2,
  maxX: at.left + width / 2,
  minY: at.top - height / 2,
  maxY: at.top + height / 2,
});

/** Hands out room on the canvas, first come first served, so that no label or symbol covers another. */
export function createCrowd({ width, height }: Viewport, taken: readonly Spot[]) {
  const screen = { minX: 0, minY: 0, maxX: width, maxY: height };
  const boxes = taken.map(boxOf);
  return {
    /** Takes the first of the places that is free and on the screen. */
    claim(extent: Extent, places: readonly ScreenPoint[]): Spot | undefined {
      const isFree = (box: Box) => boxContains(screen, box) && !boxes.some((other) => boxesMeet(box, other));
      const spot = places.map((at) => ({ ...extent, at })).find((each) => isFree(boxOf(each)));
      if (spot) boxes.push(boxOf(spot));
      return spot;
    },
  };
}
