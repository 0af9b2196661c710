import type { Picture } from '../model/plant';
import { perObject } from '../perObject';
import type { Ink } from './ink';
import { stampOf } from '../pictures/stamp';

const drawnSizes = perObject((_: Picture) => new Map<number, Ink[]>());

/** One plant that fills a square, for lists. */
export function drawPicture(picture: Picture, sizePx: number): Ink[] {
  const radius = sizePx / 2;
  const inks =
    drawnSizes(picture).get(sizePx) ??
    stampOf(picture, radius).map(({ path, ...paint }, index) => ({
      id: `layer ${index}`,
      d: `M${radius} ${radius}${path}`,
      ...paint,
    }));
  drawnSizes(picture).set(sizePx, inks);
  return inks;
}
