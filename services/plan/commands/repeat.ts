import memoizeOne from 'memoize-one';

import type { Day } from '../../measures/day';
import { MAX_COPIES } from '../../model/limits';
import type { Planting } from '../../model/planting';
import { repeatOffsets, suggestRepeat, type RepeatOptions } from '../../placement/repeat';
import type { Ground } from '../../rules/ground';
import { copyAll, moveAll } from '../edits';
import { groundOf, originOf, plantingDateOf, selectedOf } from '../selectors';
import { SELECT_TOOL, type Command, type PlanState } from '../state';
import { onSelection, put } from './put';

export interface RepeatPreview {
  readonly copies: readonly Planting[];
  /** Whether more would fit than one step may add. */
  readonly isCapped: boolean;
}

const NO_COPIES: RepeatPreview = { copies: [], isCapped: false };

const layOut = memoizeOne(
  (ground: Ground, group: readonly Planting[], options: RepeatOptions, plantingDate: Day): RepeatPreview => {
    // They get their bed and their ids only if they are applied.
    const template = copyAll(group, { plantingDate, bedId: '', newId: () => '' });
    const offsets = repeatOffsets(ground, template, options);
    const allowed = offsets.slice(0, Math.floor(MAX_COPIES / group.length));
    return {
      copies: allowed.flatMap((offset) => moveAll(template, offset)),
      isCapped: allowed.length < offsets.length,
    };
  },
);

export const repeatPreviewOf = (state: PlanState): RepeatPreview =>
  state.tool.name === 'repeat'
    ? layOut(groundOf(state), selectedOf(state), state.tool.options, plantingDateOf(state))
    : NO_COPIES;

export const startRepeat = onSelection((selected, state) =>
  selected.length > MAX_COPIES
    ? { notice: 'tooManyCopies' }
    : {
        tool: { name: 'repeat', options: suggestRepeat(groundOf(state), copyAll(selected, originOf(state))) },
      },
);

export const adjustRepeat =
  (changes: Partial<RepeatOptions>): Command =>
  ({ tool }) =>
    tool.name === 'repeat' ? { tool: { ...tool, options: { ...tool.options, ...changes } } } : {};

/** The source stays selected with its copies, so that a row can be moved or repeated at once. */
export const applyRepeat = onSelection((selected, state) => ({
  ...put(state, [...selected, ...copyAll(repeatPreviewOf(state).copies, originOf(state))]),
  tool: SELECT_TOOL,
}));
