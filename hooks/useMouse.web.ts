import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import type { Canvas } from '@/services/canvas/canvas';
import type { Modifiers } from '@/services/canvas/surface';

const ZOOM_PER_WHEEL_PX = 0.002;
/** A pinch on a trackpad arrives as small wheel steps with Ctrl held. */
const ZOOM_PER_PINCH_PX = 0.01;

/** Zooms by wheel, and returns a way to read which keys were held at the last press. */
export function useMouse(canvas: Canvas<unknown>, view: RefObject<View | null>): () => Modifiers {
  const held = useRef<Modifiers>({});

  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listening = new AbortController();
    const { signal } = listening;

    function zoom(event: WheelEvent) {
      event.preventDefault();
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) return canvas.pan(-event.deltaX, 0);
      const { left, top } = element.getBoundingClientRect();
      const rate = event.ctrlKey ? ZOOM_PER_PINCH_PX : ZOOM_PER_WHEEL_PX;
      canvas.zoom(Math.exp(-event.deltaY * rate), { left: event.clientX - left, top: event.clientY - top });
    }
    function notePress({ shiftKey, altKey }: PointerEvent) {
      held.current = { shift: shiftKey, alt: altKey };
    }
    // The browser would follow a tap with a click, on a sheet that the tap has just opened, and a quick drag
    // with an unseen fling, which swallows the next tap on a button.
    const claimTouch = (event: TouchEvent) => event.cancelable && event.preventDefault();

    element.addEventListener('wheel', zoom, { signal, passive: false });
    element.addEventListener('pointerdown', notePress, { signal, capture: true });
    element.addEventListener('touchstart', claimTouch, { signal, passive: false });
    window.addEventListener('blur', canvas.interrupt, { signal });
    return () => listening.abort();
  }, [canvas, view]);

  return useCallback(() => held.current, []);
}
