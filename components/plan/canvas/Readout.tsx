import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { OWN_LAYER } from '@/components/canvas/CameraLayer';
import { Pill, placedAt } from '@/components/canvas/Pill';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useFollowed } from '@/hooks/useFollowed';
import { previewOf, type CanvasState } from '@/services/canvas/canvas';
import { PLAN_COLORS } from '@/services/drawing/ink';
import { readoutPlace, readoutText, tapeLine } from '@/services/drawing/readouts';
import type { Preview } from '@/services/plan/preview';

import { useDragSample } from './DragSample';

const TAPE_PX = 100;

const Tape = memo(function Tape({ index }: { readonly index: number }) {
  const line = useFollowed(
    usePlanEditor().canvas.store,
    useCallback((state: CanvasState<Preview>) => tapeLine(state, index), [index]),
  );
  const stretched = useAnimatedStyle(() => {
    const { left, top, width, height } = line.get();
    return {
      transform: [
        { translateX: left },
        { translateY: top },
        { scaleX: width / TAPE_PX },
        { scaleY: height / TAPE_PX },
      ],
    };
  });
  return <Animated.View style={[styles.tape, stretched]} />;
});

function Figure({ index }: { readonly index: number }) {
  const text = readoutText(previewOf(useDragSample()), index, useFormat());
  return text ? (
    <Pill testID="readout" text={text} variant="label" ground={PLAN_COLORS.selection.badge} />
  ) : null;
}

/** One of the two figures that a drag can show, with the line that it measures. */
export const Readout = memo(function Readout({ index }: { readonly index: number }) {
  const place = useFollowed(
    usePlanEditor().canvas.store,
    useCallback((state: CanvasState<Preview>) => readoutPlace(state, index), [index]),
  );
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: place.get().left }, { translateY: place.get().top }],
  }));
  return (
    <>
      <Tape index={index} />
      <Animated.View style={[styles.figure, placed]}>
        <Figure index={index} />
      </Animated.View>
    </>
  );
});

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
