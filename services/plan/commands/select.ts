import { idsOf } from '../../collections';
import { selectedOf, shownOf } from '../selectors';
import { NO_SELECTION, SELECT_TOOL, type Command, type Selection, type Tool } from '../state';

export const select =
  (selection: Selection): Command =>
  () => ({ selection });

export const clearSelection = select(NO_SELECTION);

export const toggleSelected =
  (id: string): Command =>
  (state) => {
    const selection = new Set(state.selection);
    if (!selection.delete(id)) selection.add(id);
    return { selection };
  };

/** Selects from a list. In select mode the list stays open, so that a screen reader can gather a group. */
export const pickFromList =
  (id: string): Command =>
  (state) =>
    state.tool.name === 'multiSelect'
      ? { ...toggleSelected(id)(state), sheet: state.sheet }
      : { selection: new Set([id]), tool: SELECT_TOOL, reveal: true };

const selectMany = (selection: Selection, tool: Tool) => ({
  selection,
  tool: tool.name === 'place' ? SELECT_TOOL : tool,
});

export const selectAll: Command = (state) => selectMany(idsOf(shownOf(state)), state.tool);

export const selectAlike: Command = (state) => {
  const plantIds = new Set(selectedOf(state).map(({ plantId }) => plantId));
  return selectMany(idsOf(shownOf(state).filter(({ plantId }) => plantIds.has(plantId))), state.tool);
};
