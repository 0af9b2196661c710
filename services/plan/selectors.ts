import memoizeOne from 'memoize-one';

import { relocationsFrom } from './relocation';
import type { Catalogue } from '../catalogue/catalogue';
import { byId, idsOf, sortBy, unique } from '../collections';
import { changesBetween, isEmpty, sameDates, type Draft, type DraftChanges } from './draft';
import type { Origin } from './edits';
import type { PlanState, Selection } from './state';
import type { Polygon } from '../geometry/polygon';
import type { Day } from '../measures/day';
import { earlierOutlineOn } from '../model/bed';
import type { Plant } from '../model/plant';
import type { Planting } from '../model/planting';
import { createGround, groundFrom, groundWithout, type Ground } from '../rules/ground';
import type { LocalRule } from '../rules/localRule';
import { holdsGroundOn, isFinishedBy } from '../rules/span';

// Each selector returns the same object until its inputs change, so components can subscribe to it directly.

export const plantingDateOf = ({ chosenDate, today }: PlanState): Day => chosenDate ?? today;

export const originOf = (state: PlanState): Origin => ({
  bedId: state.bed.id,
  plantingDate: plantingDateOf(state),
  newId: state.newId,
});

const indexDraft = memoizeOne((draft: Draft) => createGround(draft.outline.vertices, draft.plantings));

export const groundOf = ({ draft }: PlanState): Ground => indexDraft(draft);

const notFinishedBy = memoizeOne((plantings: readonly Planting[], day: Day) =>
  plantings.filter((planting) => !isFinishedBy(planting, day)),
);

const standingOn = memoizeOne((plantings: readonly Planting[], day: Day) =>
  plantings.filter((planting) => holdsGroundOn(planting, day)),
);

export const shownDayOf = (state: PlanState): Day => state.asOf ?? plantingDateOf(state);

/** Editing shows what is planned too. A view of another day shows only what stood there then. */
export const shownOf = (state: PlanState): readonly Planting[] =>
  (state.asOf ? standingOn : notFinishedBy)(state.draft.plantings, shownDayOf(state));

export function shownOutlineOf({ asOf, today, bed, draft }: PlanState): Polygon {
  return (asOf && asOf < today ? (earlierOutlineOn(bed, asOf) ?? bed) : draft.outline).vertices;
}

const toSet = memoizeOne((plantings: readonly Planting[]) => new Set(plantings));

export const shownSetOf = (state: PlanState): ReadonlySet<Planting> => toSet(shownOf(state));

const plantsOf = memoizeOne((plantings: readonly Planting[], catalogue: Catalogue) =>
  unique(plantings.map(({ plantId }) => plantId).reverse()).map(catalogue.get),
);

/** The different plants on the plan, the latest first. */
export const bedPlantsOf = (state: PlanState): readonly Plant[] => plantsOf(shownOf(state), state.catalogue);

const pick = memoizeOne((plantings: readonly Planting[], ids: Selection) =>
  plantings.filter(({ id }) => ids.has(id)),
);

export const selectedOf = (state: PlanState): readonly Planting[] => pick(shownOf(state), state.selection);

const compare = memoizeOne(changesBetween);

export const changesOf = ({ saved, draft }: PlanState): DraftChanges => compare(saved, draft);

export const relocationsOf = ({ saved, today }: PlanState) => relocationsFrom(saved, today);

/** The ground that a group is moved over. Established plantings may go where other crops have finished since. */
export function groundUnder(state: PlanState, group: readonly Planting[], ground = groundOf(state)): Ground {
  const rest = groundWithout(ground, idsOf(group));
  return group.every(relocationsOf(state).isEstablished) ? groundFrom(rest, state.today) : rest;
}

const savedById = memoizeOne((saved: Draft) => byId(saved.plantings));

export const isSelectionSaved = (state: PlanState): boolean =>
  selectedOf(state).some(({ id }) => savedById(state.saved).has(id));

export const isSelectionOnePlant = (state: PlanState): boolean =>
  selectedOf(state).every(({ plantId }, _, [first]) => plantId === first?.plantId);

/** A harvest goes to the earliest of the selected plantings that are saved with the dates that the plan shows. */
export function harvestTargetOf(state: PlanState): Planting | undefined {
  const ready = selectedOf(state).filter((planting) =>
    sameDates(planting, savedById(state.saved).get(planting.id)),
  );
  return sortBy(ready, ({ plantedOn }) => plantedOn)[0];
}

export const hasChanges = (state: PlanState): boolean => !isEmpty(changesOf(state));

/** Makes a selector from a local rule, which is set up anew whenever one of its inputs changes. */
export function findingsOf<Inputs extends unknown[], Finding>(
  inputsOf: (state: PlanState) => [...Inputs],
  setUp: (...inputs: Inputs) => LocalRule<Finding>,
  judgedOf = ({ draft }: PlanState) => draft.plantings,
): (state: PlanState) => readonly Finding[] {
  const ruleFor = memoizeOne(setUp);
  const apply = memoizeOne((rule: LocalRule<Finding>, draft: Draft, judged: readonly Planting[]) =>
    rule(draft.plantings, indexDraft(draft), judged),
  );
  return (state) => apply(ruleFor(...inputsOf(state)), state.draft, judgedOf(state));
}
