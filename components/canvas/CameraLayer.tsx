import type { PropsWithChildren } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { layout } from '@/components/ui/theme';
import type { CameraOf } from '@/hooks/useDrawnView';
import { useFollowed } from '@/hooks/useFollowed';
import type { Camera } from '@/services/canvas/camera';
import type { Canvas } from '@/services/canvas/canvas';

/** In a browser, `willChange` keeps a layer as a finished picture, so that moving it or its neighbours paints nothing. */
export const OWN_LAYER: ViewStyle = {
  transformOrigin: 'top left',
  ...Platform.select({ web: { willChange: 'transform' } }),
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
  const live = useFollowed(canvas.store, cameraOf);
  const applyLive = useAnimatedStyle(() => {
    const { left, top, pxPerCm } = live.get();
    return { transform: [{ translateX: left }, { translateY: top }, { scale: pxPerCm }] };
  });
  const undoDrawn = {
    transform: [{ scale: 1 / drawn.pxPerCm }, { translateX: -drawn.left }, { translateY: -drawn.top }],
  };

  return (
    <Animated.View style={[layout.veil, OWN_LAYER, applyLive]}>
      <View style={[layout.veil, OWN_LAYER, undoDrawn]}>{children}</View>
    </Animated.View>
  );
}
