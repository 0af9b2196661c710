import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';

import type { Canvas } from '@/services/canvas/canvas';

/** Gives a canvas what its gestures need from the device: the passing of time, and word of interruptions. */
export function useGestureLifecycle(canvas: Canvas<unknown>): void {
  useEffect(() => {
    let isTicking = false;
    function tickFrom(lastTime?: number) {
      isTicking = canvas.needsTicks();
      if (!isTicking) return;
      requestAnimationFrame((time) => {
        if (lastTime !== undefined) canvas.tick(time - lastTime);
        tickFrom(time);
      });
    }
    const unsubscribe = canvas.store.subscribe(({ gesture }, before) => {
      if (!isTicking) tickFrom();
      // Not sooner: the keyboard's leaving resizes the canvas, which would interrupt the gesture.
      if (gesture.name === 'idle' && before.gesture.name !== 'idle') Keyboard.dismiss();
    });
    const appState = AppState.addEventListener('change', canvas.interrupt);

    return () => {
      canvas.interrupt();
      unsubscribe();
      appState.remove();
    };
  }, [canvas]);
}
