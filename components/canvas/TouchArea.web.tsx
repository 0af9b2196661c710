import { useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Canvas } from '@/services/canvas/canvas';
import type { PointerInput } from '@/services/canvas/gesture';

const ZOOM_PER_WHEEL_PX = 0.002;
/** A pinch on a trackpad arrives as small wheel steps with Ctrl held. */
const ZOOM_PER_PINCH_PX = 0.01;

function listen(element: HTMLElement, canvas: Canvas<unknown>, signal: AbortSignal) {
  // Measured at a press and not for each move, since measuring forces a layout.
  let origin = { left: 0, top: 0 };
  const placeOf = ({ clientX, clientY }: MouseEvent) => ({
    left: clientX - origin.left,
    top: clientY - origin.top,
  });

  /** Takes the canvas's events at the window, so that React and its responder system do no work for them. */
  function take<Name extends keyof WindowEventMap>(
    name: Name,
    handle?: (event: WindowEventMap[Name]) => void,
    passive = true,
  ) {
    function onEvent(event: WindowEventMap[Name]) {
      if (event.target !== element) return;
      event.stopPropagation();
      handle?.(event);
    }
    window.addEventListener(name, onEvent, { signal, capture: true, passive });
  }
  const report = (type: PointerInput['type']) => (event: PointerEvent) =>
    canvas.pointer({
      type,
      finger: { id: event.pointerId, at: placeOf(event) },
      isMouse: event.pointerType === 'mouse',
      shift: event.shiftKey,
      alt: event.altKey,
    });

  take('pointerdown', (event) => {
    if (event.button !== 0) return;
    origin = element.getBoundingClientRect();
    // A field would keep the keys, Escape among them, for itself.
    if (document.activeElement instanceof HTMLInputElement) document.activeElement.blur();
    element.setPointerCapture(event.pointerId);
    report('down')(event);
  });
  take('pointermove', report('move'));
  take('pointerup', report('up'));
  take('pointercancel', canvas.interrupt);
  window.addEventListener('blur', canvas.interrupt, { signal });

  // The browser would follow a tap with a click, on a sheet that the tap has just opened, and a quick drag
  // with an unseen fling, which swallows the next tap on a button.
  take('touchstart', (event) => event.cancelable && event.preventDefault(), false);
  for (const name of ['touchmove', 'touchend', 'touchcancel'] as const) take(name);

  function onWheel(event: WheelEvent) {
    event.preventDefault();
    if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) return canvas.pan(-event.deltaX, 0);
    origin = element.getBoundingClientRect();
    canvas.zoom(
      Math.exp(-event.deltaY * (event.ctrlKey ? ZOOM_PER_PINCH_PX : ZOOM_PER_WHEEL_PX)),
      placeOf(event),
    );
  }
  element.addEventListener('wheel', onWheel, { signal, passive: false });
}

/** Pointer events carry the keys and the wheel, which gesture-handler does not report, and cost less for each move. */
export function TouchArea({ canvas, ...view }: ViewProps & { readonly canvas: Canvas<unknown> }) {
  const ref = useRef<View>(null);
  useEffect(() => {
    const element = ref.current as unknown as HTMLElement;
    const listening = new AbortController();
    Object.assign(element.style, { touchAction: 'none', userSelect: 'none' });
    listen(element, canvas, listening.signal);
    return () => listening.abort();
  }, [canvas]);
  return <View ref={ref} {...view} />;
}
