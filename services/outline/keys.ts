import type { ShapeEditor } from './shapeEditor';
import { redo, undo } from './shapeState';
import type { KeyPress } from '../canvas/keyPress';

/** Returns whether the key means something in the shape editor. */
export function pressKey({ canvas, run }: ShapeEditor, { key, control, shift }: KeyPress): boolean {
  if (key === 'escape') canvas.interrupt();
  else if (control && key === 'z') run(shift ? redo : undo);
  else return false;
  return true;
}
