import { useEffect, useState } from 'react';

import type { Camera, View } from '@/services/canvas/camera';
import type { Canvas, CanvasState } from '@/services/canvas/canvas';
import { showsUndrawnContent } from '@/services/canvas/redraw';
import type { Box } from '@/services/geometry/box';

/** A wheel has no end of gesture, so a pause stands in for it. */
const SETTLE_MS = 60;

export type CameraOf<Preview> = (state: CanvasState<Preview>) => Camera;

export const liveCamera: CameraOf<unknown> = ({ camera }) => camera;

/** The view to draw for. It lags behind the live one during a gesture, and catches up when that ends. */
export function useDrawnView<Preview>(
  canvas: Canvas<Preview>,
  content: Box,
  cameraOf: CameraOf<Preview>,
): View {
  const [drawn, setDrawn] = useState<View>(() => {
    const state = canvas.store.getState();
    return { camera: cameraOf(state), viewport: state.viewport };
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function follow(state: CanvasState<Preview>) {
      clearTimeout(timer);
      const live = { camera: cameraOf(state), viewport: state.viewport };
      if (live.viewport !== drawn.viewport) return setDrawn(live);
      if (live.camera === drawn.camera) return;
      if (showsUndrawnContent(drawn, live, content)) setDrawn(live);
      else if (state.gesture.name === 'idle') timer = setTimeout(() => setDrawn(live), SETTLE_MS);
    }
    follow(canvas.store.getState());
    const unsubscribe = canvas.store.subscribe(follow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [canvas, content, cameraOf, drawn]);

  return drawn;
}
