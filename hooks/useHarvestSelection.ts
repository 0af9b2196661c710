import { router } from 'expo-router';

import { usePlanEditor } from '@/contexts/planEditor';
import { closeSheet, openSheet } from '@/services/plan/commands/modes';
import { harvestTargetOf } from '@/services/plan/selectors';

/** Opens the harvest form for the selection, or first offers to save it. */
export function useHarvestSelection(): () => void {
  const { store, run } = usePlanEditor();
  return () => {
    const target = harvestTargetOf(store.getState());
    run(target ? closeSheet : openSheet({ name: 'saveBeforeHarvest' }));
    if (target) router.push(`/harvests/new?plantingId=${target.id}`);
  };
}
