import { footprintPath } from './paths';
import { visibleBox, type View } from '../canvas/camera';
import { boxesMeet } from '../geometry/box';
import type { Planting } from '../model/planting';
import { perObject } from '../perObject';
import { footprintOf } from '../rules/footprint';

export function inView(plantings: readonly Planting[], view: View): Planting[] {
  const visible = visibleBox(view);
  return plantings.filter((planting) => boxesMeet(footprintOf(planting).box, visible));
}

/** One path from a piece for each planting in view. Pieces are kept, so an edit draws only what it changed. */
export function perPlanting(pieceOf: (planting: Planting, view: View) => string) {
  const piecesIn = perObject((view: View) => perObject((planting: Planting) => pieceOf(planting, view)));
  return (plantings: readonly Planting[], view: View): string =>
    inView(plantings, view).map(piecesIn(view)).join('');
}

const outlines = (outsetPx: number) =>
  perPlanting((planting, { camera }) => footprintPath(camera, footprintOf(planting), outsetPx));

/** Frames go just inside a footprint and the selection just outside it, so that both show. */
export const innerOutlines = outlines(-1);
export const outerOutlines = outlines(1.2);
