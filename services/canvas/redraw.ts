import { visibleBox, type View } from './camera';
import { boxContains, growBox, intersectBoxes, type Box } from '../geometry/box';

/** The widest undrawn strip that may show at the screen's edge during a gesture. */
const UNDRAWN_PX = 56;

/**
 * A drawing is only as large as the screen, and a gesture slides and stretches it instead of drawing again.
 * That stops working when content that lay outside it has come into view.
 */
export function showsUndrawnContent(drawn: View, live: View, content: Box): boolean {
  const shown = intersectBoxes(content, growBox(visibleBox(live), -UNDRAWN_PX / live.camera.pxPerCm));
  return shown !== null && !boxContains(visibleBox(drawn), shown);
}
