import { duplicate } from './commands/duplicate';
import { stepOut } from './commands/modes';
import { nudge, WAYS, type Way } from './commands/move';
import { removeSelection } from './commands/remove';
import { rotateBy } from './commands/reshape';
import { selectAll } from './commands/select';
import { redo, undo } from './commands/undo';
import { ROTATE_STEP_DEG } from './edits';
import type { PlanEditor } from './planEditor';
import type { Command } from './state';
import type { KeyPress } from '../canvas/keyPress';

const ZOOM_STEP = 1.25;
const PAN_STEP_PX = 40;

type KeyAction = (editor: PlanEditor, press: KeyPress) => void;

const running =
  (commandFor: (shift: boolean) => Command): KeyAction =>
  (editor, { shift, hold }) =>
    editor.run(commandFor(shift), hold);

/** With nothing selected, arrows move the view: a full bed has no soil for a mouse to drag. */
const nudging =
  (way: Way): KeyAction =>
  ({ store, canvas, run }, { shift, hold }) =>
    store.getState().selection.size
      ? run(nudge(way, shift), hold)
      : canvas.pan(-WAYS[way].x * PAN_STEP_PX, -WAYS[way].y * PAN_STEP_PX);

const PLAIN_KEYS: Partial<Record<string, KeyAction>> = {
  arrowleft: nudging('left'),
  arrowright: nudging('right'),
  arrowup: nudging('up'),
  arrowdown: nudging('down'),
  r: running((shift) => rotateBy(shift ? -ROTATE_STEP_DEG : ROTATE_STEP_DEG)),
  delete: running(() => removeSelection),
  backspace: running(() => removeSelection),
  '+': ({ canvas }) => canvas.zoom(ZOOM_STEP),
  '-': ({ canvas }) => canvas.zoom(1 / ZOOM_STEP),
  escape: ({ canvas, run }) =>
    canvas.store.getState().gesture.name === 'idle' ? run(stepOut) : canvas.interrupt(),
};

const CONTROL_KEYS: Partial<Record<string, KeyAction>> = {
  a: running(() => selectAll),
  c: (editor) => editor.copy(),
  d: running(() => duplicate),
  v: (editor, { hold }) => editor.paste(hold),
  y: running(() => redo),
  z: running((shift) => (shift ? redo : undo)),
};

/** Returns whether the key means something on the plan. */
export function pressKey(editor: PlanEditor, press: KeyPress): boolean {
  const action = (press.control ? CONTROL_KEYS : PLAIN_KEYS)[press.key];
  action?.(editor, press);
  return action !== undefined;
}
