import { previewOf } from '@/services/canvas/canvas';
import { liftedOf } from '@/services/plan/preview';
import { sceneOf, type Scene } from '@/services/plan/scene';

import { usePlan, usePlanCanvas } from './usePlan';

/** All that rests in the bed. It changes when a drag starts and ends, but not while it goes on. */
export function useRestingScene(): Scene {
  const liftedIds = usePlanCanvas((state) => liftedOf(previewOf(state))?.ids);
  return usePlan((state) => sceneOf(state, liftedIds));
}
