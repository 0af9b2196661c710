import { stepBack, stepForward } from '../../undo';
import { snapshotOf, type Command } from '../state';

export const undo: Command = (state) => stepBack(state.undoStack, snapshotOf(state)) ?? {};

export const redo: Command = (state) => stepForward(state.undoStack, snapshotOf(state)) ?? {};
