import { memo } from 'react';
import { StyleSheet, View as NativeView } from 'react-native';

import { OWN_LAYER } from '@/components/canvas/CameraLayer';
import { Drawing, Inks } from '@/components/canvas/Inks';
import { Pill, placedAt } from '@/components/canvas/Pill';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { usePlanCanvas } from '@/hooks/usePlan';
import { drawFeedback, readoutsFor } from '@/services/drawing/feedback';
import { PLAN_COLORS } from '@/services/drawing/ink';

const Readout = memo(function Readout({ text }: { readonly text: string }) {
  return <Pill text={text} variant="label" ground={PLAN_COLORS.selection.badge} />;
});

/** Guides, distances and whatever the drag runs into. This is the only part that renders for every move. */
export function DragFeedback() {
  const format = useFormat();
  const view = usePlanCanvas((state) => state);
  const { gesture } = view;
  if (gesture.name !== 'dragging') return null;
  return (
    <NativeView style={styles.layer}>
      <Drawing viewport={view.viewport}>
        <Inks inks={drawFeedback(gesture.preview, view)} />
      </Drawing>
      {readoutsFor(gesture.preview, gesture.finger.at, view, format).map(({ text, at }, index) => (
        <NativeView
          key={index}
          testID="readout"
          style={[styles.readout, { transform: [{ translateX: at.left }, { translateY: at.top }] }]}
        >
          <Readout text={text} />
        </NativeView>
      ))}
    </NativeView>
  );
}

const styles = StyleSheet.create({
  layer: { ...layout.veil, ...OWN_LAYER },
  readout: placedAt({ at: { left: 0, top: 0 }, width: 240, height: 32 }),
});
