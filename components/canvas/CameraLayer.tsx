import { useCallback, type PropsWithChildren } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { layout } from '@/components/ui/theme';
import type { CameraOf } from '@/hooks/useDrawnView';
import type { Camera } from '@/services/canvas/camera';
import type { Canvas, CanvasState } from '@/services/canvas/canvas';

import { Follower } from './Follower';

/** In a browser, such a layer is a finished picture: moving or changing it lays out and paints nothing else. */
export const OWN_LAYER: ViewStyle = {
  transformOrigin: 'top left',
  ...Platform.select({ web: { willChange: 'transform', contain: 'layout size' } }),
};

interface Props<Preview> extends PropsWithChildren {
  readonly canvas: Canvas<Preview>;
  readonly cameraOf: CameraOf<Preview>;
  /** The camera that the children were drawn for. */
  readonly drawn: Camera;
}

/**
 * Moves a drawing with the camera, without drawing it again. The outer view applies the live camera, and the
 * inner one undoes the camera that it was drawn for. React changes the inner one together with the drawing,
 * so a redraw never shows a frame in the wrong place.
 */
export function CameraLayer<Preview>({ canvas, cameraOf, drawn, children }: Props<Preview>) {
  const placingOf = useCallback(
    (state: CanvasState<Preview>) => {
      const { left, top, pxPerCm } = cameraOf(state);
      return { left, top, scaleX: pxPerCm, scaleY: pxPerCm };
    },
    [cameraOf],
  );
  const undoDrawn = {
    transform: [{ scale: 1 / drawn.pxPerCm }, { translateX: -drawn.left }, { translateY: -drawn.top }],
  };

  return (
    <Follower store={canvas.store} placingOf={placingOf} style={[layout.veil, OWN_LAYER]}>
      <View style={[layout.veil, OWN_LAYER, undoDrawn]}>{children}</View>
    </Follower>
  );
}
