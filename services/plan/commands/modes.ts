import { NO_SELECTION, SELECT_TOOL, type Command, type Sheet } from '../state';

export const openSheet =
  (sheet: Sheet): Command =>
  () => ({ sheet });

export const closeSheet: Command = () => ({ sheet: null });

export const leaveTool: Command = () => ({ tool: SELECT_TOOL });

export const openNudgePad: Command = () => ({ tool: { name: 'nudge' } });

export const toggleSelectMode: Command = ({ tool }) => ({
  tool: tool.name === 'multiSelect' ? SELECT_TOOL : { name: 'multiSelect' },
});

/** Steps out by one level: first of the tool, then of the selection. */
export const stepOut: Command = ({ tool }) =>
  tool.name === 'select' ? { selection: NO_SELECTION } : { tool: SELECT_TOOL };

export const revealSelection: Command = ({ sheet }) => ({ sheet, reveal: true });

export const explainSelection: Command = ({ selection }) => ({ sheet: { name: 'advice', ids: selection } });
