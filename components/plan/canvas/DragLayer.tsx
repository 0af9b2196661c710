import { memo } from 'react';

import { usePlanCanvas } from '@/hooks/usePlan';
import { previewOf } from '@/services/canvas/canvas';
import { liftedOf } from '@/services/plan/preview';

import { DragFeedback } from './DragFeedback';
import { LiftedPlantings } from './LiftedPlantings';

/** All that shows only during a drag. */
export const DragLayer = memo(function DragLayer() {
  const isDragging = usePlanCanvas((state) => previewOf(state) !== null);
  const lifted = usePlanCanvas((state) => {
    const preview = liftedOf(previewOf(state));
    return preview?.kind === 'move' ? preview.sources : preview?.plantings;
  });
  return (
    <>
      {lifted && <LiftedPlantings plantings={lifted} />}
      {isDragging && <DragFeedback />}
    </>
  );
});
