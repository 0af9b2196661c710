import { openSheet } from './commands/modes';
import { boxDrag, moveDrag, resizeDrag, rotateDrag } from './drags';
import { copyAll } from './edits';
import { frameAt, handleAt, isOnPlanting, isOnSelection, plantingsAt, symbolAt } from './hitTest';
import type { Preview } from './preview';
import type { Command, PlanState } from './state';
import { openView, type CanvasState } from '../canvas/canvas';
import type { Drag, Press } from '../canvas/surface';
import { SNAP_REACH_PX } from '../canvas/thresholds';
import { idsOf } from '../collections';
import { length } from '../geometry/point';
import { MAX_COPIES } from '../model/limits';
import { putCopies } from './commands/duplicate';
import { placeAt } from './commands/place';
import { put } from './commands/put';
import { clearSelection, select, toggleSelected } from './commands/select';
import { originOf, selectedOf } from './selectors';

const isGathering = ({ tool }: PlanState, { shift }: Press) => tool.name === 'multiSelect' || shift;

export function commandForTap(state: PlanState, view: CanvasState<Preview>, press: Press): Command | null {
  // A handle is for dragging, so a tap on it does nothing, unless it hides a planting that the tap was meant for.

  if (!isOnPlanting(state, press) && handleAt(state, openView(view), press)) return null;
  const explained = isGathering(state, press)
    ? undefined
    : (symbolAt(state, view, press) ?? (state.tool.name === 'place' ? undefined : frameAt(state, press)));
  if (explained) return openSheet({ name: 'advice', ids: idsOf(explained) });
  if (state.tool.name === 'place')
    return placeAt(state.tool.plantId, press.point, SNAP_REACH_PX / press.pxPerCm);

  if (state.tool.name === 'repeat') return null;

  const stack = plantingsAt(state, press);
  if (isGathering(state, press)) return stack[0] ? toggleSelected(stack[0].id) : null;
  // Where one crop follows another on a spot, tapping again selects the next.
  const next = stack[(stack.findIndex(({ id }) => state.selection.has(id)) + 1) % stack.length];
  return next ? select(idsOf([next])) : clearSelection;
}

export function dragFrom(state: PlanState, view: CanvasState<Preview>, press: Press): Drag<Preview> | null {
  if (state.asOf) return null;
  const selected = selectedOf(state);
  const handle = handleAt(state, openView(view), press);
  if (handle?.kind === 'rotate') return rotateDrag(state, selected, press);
  if (handle && selected[0]) return resizeDrag(state, selected[0], handle.side, press);

  // The selection comes first, so that a small plant can be dragged out from between its neighbours.
  const [planting] = plantingsAt(state, press);
  const group = isOnSelection(state, press) ? selected : null;
  if (!group && isGathering(state, press)) return boxDrag(state, press);
  const grabbed = group ?? (planting && [planting]);
  return grabbed ? moveDrag(state, press.alt ? copyAll(grabbed, originOf(state)) : grabbed, press) : null;
}

export const commandForDrop =
  (preview: Preview): Command =>
  (state) => {
    if (preview.kind === 'box') return { selection: new Set([...state.selection, ...idsOf(preview.caught)]) };
    if (preview.kind !== 'move' || !preview.isCopy) return put(state, preview.plantings);

    const { sources, offset, misfits } = preview;
    if (sources.length > MAX_COPIES) return { notice: 'tooManyCopies' };
    return length(offset) ? putCopies(state, sources, offset, misfits.length ? null : offset) : {};
  };
