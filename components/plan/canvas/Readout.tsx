import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { OWN_LAYER } from '@/components/canvas/CameraLayer';
import { Follower } from '@/components/canvas/Follower';
import { Pill, placedAt } from '@/components/canvas/Pill';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { previewOf, type CanvasState } from '@/services/canvas/canvas';
import { PLAN_COLORS } from '@/services/drawing/ink';
import { readoutPlace, readoutText, TAPE_PX, tapePlacing } from '@/services/drawing/readouts';
import type { Preview } from '@/services/plan/preview';

import { useDragSample } from './DragSample';

function Figure({ index }: { readonly index: number }) {
  const text = readoutText(previewOf(useDragSample()), index, useFormat());
  return text ? (
    <Pill testID="readout" text={text} variant="label" ground={PLAN_COLORS.selection.badge} />
  ) : null;
}

/** One of the two figures that a drag can show, with the line that it measures. */
export function Readout({ index }: { readonly index: number }) {
  const { store } = usePlanEditor().canvas;
  const tapeOf = useCallback((state: CanvasState<Preview>) => tapePlacing(state, index), [index]);
  const placeOf = useCallback((state: CanvasState<Preview>) => readoutPlace(state, index), [index]);
  return (
    <>
      <Follower store={store} placingOf={tapeOf} style={styles.tape} />
      <Follower store={store} placingOf={placeOf} style={styles.figure}>
        <Figure index={index} />
      </Follower>
    </>
  );
}

const styles = StyleSheet.create({
  tape: {
    ...OWN_LAYER,
    position: 'absolute',
    width: TAPE_PX,
    height: TAPE_PX,
    backgroundColor: PLAN_COLORS.selection.line,
  },
  figure: { ...OWN_LAYER, ...placedAt({ at: { left: 0, top: 0 }, width: 240, height: 32 }), zIndex: 1 },
});
