import { useMemo, type RefObject } from 'react';
import type { View } from 'react-native';
import { Gesture, PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';

import type { Canvas } from '@/services/canvas/canvas';
import type { PointerInput } from '@/services/canvas/gesture';

import { useMouse } from './useMouse';

/** A gesture that only reports raw touches. What they mean is decided in `services/canvas`. */
export function usePointers(canvas: Canvas<unknown>, view: RefObject<View | null>) {
  const heldKeys = useMouse(canvas, view);
  return useMemo(() => {
    const report = (type: PointerInput['type']) => (event: GestureTouchEvent) => {
      const isMouse = event.pointerType === PointerType.MOUSE;
      for (const { id, x, y } of event.changedTouches) {
        canvas.pointer({ type, finger: { id, at: { left: x, top: y } }, isMouse, ...heldKeys() });
      }
    };
    // On a phone the callbacks would otherwise run as worklets, which cannot call plain functions.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onTouchesDown(report('down'))
      .onTouchesMove(report('move'))
      .onTouchesUp(report('up'))
      .onTouchesCancelled(canvas.interrupt);
  }, [canvas, heldKeys]);
}
