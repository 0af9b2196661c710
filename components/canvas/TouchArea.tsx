import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';

import type { Canvas } from '@/services/canvas/canvas';
import type { PointerInput } from '@/services/canvas/gesture';

/** A view that reports raw touches to a canvas. What they mean is decided in `services/canvas`. */
export function TouchArea({ canvas, ...view }: ViewProps & { readonly canvas: Canvas<unknown> }) {
  const gesture = useMemo(() => {
    const report = (type: PointerInput['type']) => (event: GestureTouchEvent) => {
      const isMouse = event.pointerType === PointerType.MOUSE;
      for (const { id, x, y } of event.changedTouches)
        canvas.pointer({ type, finger: { id, at: { left: x, top: y } }, isMouse });
    };
    // The callbacks would otherwise run as worklets, which cannot call plain functions.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .withTestId('canvas')
      .onTouchesDown(report('down'))
      .onTouchesMove(report('move'))
      .onTouchesUp(report('up'))
      .onTouchesCancelled(canvas.interrupt);
  }, [canvas]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
