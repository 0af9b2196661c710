import { useMemo } from 'react';

import { previewOf } from '@/services/canvas/canvas';
import { without } from '@/services/collections';
import type { Scene } from '@/services/drawing/scene';
import type { Planting } from '@/services/model/planting';
import { repeatPreviewOf } from '@/services/plan/commands/repeat';
import { liftedOf } from '@/services/plan/preview';
import { misfitsOf, plantingDateOf, selectedOf, shownOf } from '@/services/plan/selectors';

import { usePlan, usePlanCanvas } from './usePlan';

/** The plan without whatever a drag has lifted off it. It does not change while the drag goes on. */
export function useRestingScene(): Scene {
  const liftedIds = usePlanCanvas((state) => liftedOf(previewOf(state))?.ids);
  const shown = usePlan(shownOf);
  const selected = usePlan(selectedOf);
  const misfits = usePlan(misfitsOf);
  const { copies } = usePlan(repeatPreviewOf);
  const day = usePlan(plantingDateOf);

  return useMemo(() => {
    const isLifted = ({ id }: Planting) => !!liftedIds?.has(id);
    const plantings = without(shown, isLifted);
    const offenders = new Set(
      misfits
        .filter(({ crossesEdge, overlapped }) => crossesEdge || !overlapped.every(isLifted))
        .map(({ planting }) => planting),
    );
    return {
      plantings,
      selected: liftedIds ? [] : selected,
      hatched: plantings.filter((planting) => offenders.has(planting)),
      proposed: liftedIds ? [] : copies,
      day,
    };
  }, [liftedIds, shown, selected, misfits, copies, day]);
}
