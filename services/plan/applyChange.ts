import { idsOf } from '../collections';
import { MAX_PLANTINGS } from '../model/limits';
import { mostAtOnce } from '../rules/span';
import { recordStep } from '../undo';
import { changesBetween, isEmpty, type Draft } from './draft';
import { selectedOf } from './selectors';
import { SELECT_TOOL, snapshotOf, type Change, type Notice, type PlanState, type Sheet } from './state';

const SELECTION_SHEETS: (Sheet['name'] | undefined)[] = [
  'more',
  'size',
  'position',
  'repeat',
  'dates',
  'finish',
  'delete',
];

function overfills(before: Draft, after: Draft): boolean {
  if (after.plantings.length <= MAX_PLANTINGS) return false;
  return mostAtOnce(after.plantings) > Math.max(MAX_PLANTINGS, mostAtOnce(before.plantings));
}

/** Nothing stays selected that is not shown, and no tool or sheet stays open that has nothing to work on. */
export function tidyState(state: PlanState): PlanState {
  const selected = selectedOf(state);
  const { tool } = state;
  const isIdle =
    tool.name === 'place'
      ? state.catalogue.get(tool.plantId).isDeleted
      : (tool.name === 'nudge' || tool.name === 'repeat') && !selected.length;
  return {
    ...state,
    selection: selected.length === state.selection.size ? state.selection : idsOf(selected),
    tool: isIdle ? SELECT_TOOL : tool,
    sheet: !selected.length && SELECTION_SHEETS.includes(state.sheet?.name) ? null : state.sheet,
  };
}

/**
 * The rules that hold for every command, so that none has to remember them: it closes the open sheet, it keeps
 * to the bed's limit, it edits no view of another day, and it is one undo step if it changed the draft, unless it only continues the last one.
 */
export function applyChange(
  state: PlanState,
  change: Change,
  continuesStep: boolean,
): { next: PlanState; notice?: Notice } {
  const { notice, reveal, ...fields } = change;
  const next = { ...state, sheet: null, ...fields };
  if (next.asOf && (fields.draft || next.tool !== SELECT_TOOL)) return { next: state };
  const isEdit = fields.draft && !fields.undoStack;
  if (!isEdit) return { next: tidyState(next), notice };

  if (overfills(state.draft, next.draft)) return { next: state, notice: 'tooManyPlantings' };
  if (isEmpty(changesBetween(state.draft, next.draft)))
    return { next: tidyState({ ...next, draft: state.draft }), notice };
  const undoStack = continuesStep ? state.undoStack : recordStep(state.undoStack, snapshotOf(state));
  return { next: tidyState({ ...next, undoStack }), notice };
}
