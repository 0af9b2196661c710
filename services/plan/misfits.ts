import { byId } from '../collections';
import { samePlanting } from './draft';
import { relocationsFrom } from './relocation';
import { findingsOf, hasChanges } from './selectors';
import type { PlanState } from './state';
import type { Planting } from '../model/planting';
import { findMisfits } from '../rules/fit';
import { localRule } from '../rules/localRule';
import { isFinishedBy } from '../rules/span';

export const misfitsOf = findingsOf(
  ({ saved, bed, today, draft }) => [saved, bed, today, draft.outline],
  (saved, bed, today, _outline) => {
    const outlines = [bed, ...(bed.earlierOutlines ?? [])].map(({ vertices }) => vertices);
    const formerOutlines = (planting: Planting) => (isFinishedBy(planting, today) ? outlines : []);
    // Untouched history is never at fault by itself, or reshaping would be blocked by crops that are long gone.
    const history = byId(saved.plantings.filter((planting) => isFinishedBy(planting, today)));
    const isHistory = (planting: Planting) => samePlanting(planting, history.get(planting.id));
    const follows = (a: Planting, b: Planting) =>
      isFinishedBy(b, today) && relocationsFrom(saved, today).mayBeMoved(a);
    return localRule(0, (planting, ground) =>
      findMisfits(ground, [planting], formerOutlines).flatMap((misfit) => {
        const overlapped = misfit.overlapped.filter(
          (other) => !follows(planting, other) && !follows(other, planting),
        );
        const isAtFault =
          (misfit.crossesEdge || overlapped.length > 0) && ![planting, ...overlapped].every(isHistory);
        return isAtFault ? { ...misfit, overlapped } : [];
      }),
    );
  },
);

export const canSave = (state: PlanState): boolean => hasChanges(state) && !misfitsOf(state).length;
