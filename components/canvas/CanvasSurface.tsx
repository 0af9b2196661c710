import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { layout } from '@/components/ui/theme';
import { useGestureLifecycle } from '@/hooks/useGestureLifecycle';
import { usePointers } from '@/hooks/usePointers';
import type { Canvas } from '@/services/canvas/canvas';

interface Props extends PropsWithChildren {
  readonly canvas: Canvas<unknown>;
  readonly label: string;
  readonly reservedPx: number;
}

/** Takes every touch itself. What is drawn on it takes none, since hits are found in the bed's own geometry. */
export function CanvasSurface({ canvas, label, reservedPx, children }: Props) {
  const view = useRef<View>(null);
  const gesture = usePointers(canvas, view);
  const isLaidOut = useStore(canvas.store, ({ viewport }) => viewport.width > 0);
  useGestureLifecycle(canvas);

  function measure({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent) {
    // A browser gives a screen no size while another one covers it.
    if (width && height) canvas.resize({ width, height }, reservedPx);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface} onLayout={measure}>
        <View ref={view} accessible role="img" aria-label={label} testID="canvas" style={layout.fill}>
          <View aria-hidden style={layout.veil}>
            {isLaidOut && children}
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { position: 'absolute', inset: 0, overflow: 'hidden' } });
