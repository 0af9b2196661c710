import { FORMS } from './forms';
import type { Layer } from './layers';
import { SIMPLE_MARKS, TINY_MARKS } from './marks';
import { relativePath } from './path';
import type { GrowthForm, Picture } from '../model/plant';

export interface StampLayer {
  /** Relative commands only: put `M{x} {y}` before it, once for each plant. Needs round caps and joins. */
  readonly path: string;
  /** `none` for lines. */
  readonly fill: string;
  readonly stroke?: string;
  readonly strokeWidth?: number;
}

/** Leaves a rim of soil, so that touching plants stay apart and a frame covers no leaf. */
const REACH = 0.9;
const FULL_PICTURE_FROM_PX = 13;
const SIMPLE_MARK_FROM_PX = 5;

function layersOf(form: GrowthForm, radiusPx: number, isCrowded: boolean): readonly Layer[] {
  if (radiusPx >= FULL_PICTURE_FROM_PX && !isCrowded) return FORMS[form];
  return radiusPx >= SIMPLE_MARK_FROM_PX ? SIMPLE_MARKS[form] : TINY_MARKS[form];
}

/** A plant seen from above, bottom layer first. Rotation changes only the paths, so all turns share layers. */
export function stampOf(
  picture: Picture,
  radiusPx: number,
  rotationDeg = 0,
  isCrowded = false,
): readonly StampLayer[] {
  const reachPx = radiusPx * REACH;
  return layersOf(picture.form, radiusPx, isCrowded).map(({ shapes, fill, stroke }) => ({
    path: relativePath(shapes, reachPx, rotationDeg),
    fill: fill?.(picture.colors) ?? 'none',
    ...(stroke && {
      stroke: stroke.paint(picture.colors),
      strokeWidth: Math.round(stroke.width * reachPx * 100) / 100,
    }),
  }));
}
