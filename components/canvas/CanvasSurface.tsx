import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';

import { layout } from '@/components/ui/theme';
import { useGestureLifecycle } from '@/hooks/useGestureLifecycle';
import type { Canvas } from '@/services/canvas/canvas';

import { TouchArea } from './TouchArea';

interface Props extends PropsWithChildren {
  readonly canvas: Canvas<unknown>;
  readonly label: string;
  readonly reservedPx: number;
}

/** Takes every touch itself. What is drawn on it takes none, since hits are found in the bed's own geometry. */
export function CanvasSurface({ canvas, label, reservedPx, children }: Props) {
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
    <TouchArea
      canvas={canvas}
      accessible
      role="img"
      aria-label={label}
      testID="canvas"
      style={styles.surface}
      onLayout={measure}
    >
      <View aria-hidden style={layout.veil}>
        {isLaidOut && children}
      </View>
    </TouchArea>
  );
}

const styles = StyleSheet.create({ surface: { position: 'absolute', inset: 0, overflow: 'hidden' } });
