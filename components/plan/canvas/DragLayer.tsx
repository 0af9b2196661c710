import { memo } from 'react';
import { View } from 'react-native';

import { OWN_LAYER } from '@/components/canvas/CameraLayer';
import { Drawing, Inks } from '@/components/canvas/Inks';
import { layout } from '@/components/ui/theme';
import { usePlanCanvas } from '@/hooks/usePlan';
import { useRestingScene } from '@/hooks/useRestingScene';
import { previewOf } from '@/services/canvas/canvas';
import { drawFeedback } from '@/services/drawing/feedback';
import { liftedOf } from '@/services/plan/preview';
import { framesOf } from '@/services/rules/neighbours';

import { DragSample, useDragSample } from './DragSample';
import { LiftedPlantings } from './LiftedPlantings';
import { Readout } from './Readout';

function InHand() {
  const plantings = usePlanCanvas((state) => {
    const lifted = liftedOf(previewOf(state));
    return lifted?.kind === 'move' ? lifted.sources : lifted?.plantings;
  });
  return plantings ? <LiftedPlantings plantings={plantings} /> : null;
}

function Feedback() {
  const sample = useDragSample();
  const preview = previewOf(sample);
  const frames = framesOf(useRestingScene().advice.links);
  return preview && <Inks inks={drawFeedback(preview, frames, sample)} />;
}

/** All that shows only during a drag. */
export const DragLayer = memo(function DragLayer() {
  const viewport = usePlanCanvas((state) => previewOf(state) && state.viewport);
  if (!viewport) return null;
  return (
    <DragSample>
      <InHand />
      <View style={[layout.veil, OWN_LAYER]}>
        <Drawing viewport={viewport}>
          <Feedback />
        </Drawing>
      </View>
      <Readout index={0} />
      <Readout index={1} />
    </DragSample>
  );
});
