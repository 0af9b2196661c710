import memoizeOne from 'memoize-one';

import { idsOf, unique } from '../collections';
import type { Day } from '../measures/day';
import type { Bed } from '../model/bed';
import type { Planting } from '../model/planting';
import { perObject } from '../perObject';
import { changesBetween, isEmpty, type Draft, type DraftChanges } from './draft';
import type { Origin } from './edits';
import type { PlanState, Selection } from './state';
import { findMisfits, type Misfit } from '../rules/fit';
import { createGround, type Ground } from '../rules/ground';
import { isFinishedBy } from '../rules/span';

// Each selector returns the same object until its inputs change, so components can subscribe to it directly.

export const plantingDateOf = ({ chosenDate, today }: PlanState): Day => chosenDate ?? today;

export const originOf = (state: PlanState): Origin => ({
  bedId: state.bed.id,
  plantingDate: plantingDateOf(state),
  newId: state.newId,
});

const indexDraft = perObject((draft: Draft) => createGround(draft.outline.vertices, draft.plantings));

export const groundOf = ({ draft }: PlanState): Ground => indexDraft(draft);

const notFinishedBy = memoizeOne((plantings: readonly Planting[], day: Day) =>
  plantings.filter((planting) => !isFinishedBy(planting, day)),
);

export const shownOf = (state: PlanState): readonly Planting[] =>
  notFinishedBy(state.draft.plantings, plantingDateOf(state));

const pick = memoizeOne((plantings: readonly Planting[], ids: Selection) =>
  plantings.filter(({ id }) => ids.has(id)),
);

export const selectedOf = (state: PlanState): readonly Planting[] => pick(shownOf(state), state.selection);

const compare = memoizeOne(changesBetween);

export const changesOf = ({ saved, draft }: PlanState): DraftChanges => compare(saved, draft);

export const hasChanges = (state: PlanState): boolean => !isEmpty(changesOf(state));

const judge = memoizeOne((draft: Draft, { changed }: DraftChanges, bed: Bed, today: Day) => {
  const ground = indexDraft(draft);
  const outlines = [bed, ...(bed.earlierOutlines ?? [])].map(({ vertices }) => vertices);
  const formerOutlines = (planting: Planting) => (isFinishedBy(planting, today) ? outlines : []);

  // Untouched history is not judged, or reshaping a bed would be blocked by crops that are long gone.
  const changedIds = idsOf(changed);
  const isJudged = (planting: Planting) => !isFinishedBy(planting, today) || changedIds.has(planting.id);
  const misfits = findMisfits(ground, draft.plantings.filter(isJudged), formerOutlines);
  const overlappedHistory = unique(
    misfits.flatMap(({ overlapped }) => overlapped.filter((other) => !isJudged(other))),
  );
  return [...misfits, ...findMisfits(ground, overlappedHistory, formerOutlines)];
});

export const misfitsOf = (state: PlanState): readonly Misfit[] =>
  judge(state.draft, changesOf(state), state.bed, state.today);

export const canSave = (state: PlanState): boolean => hasChanges(state) && !misfitsOf(state).length;
