import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useFocusEntry } from '@/hooks/useOverlayFocus';

const RISE = {
  animationName: { from: { transform: [{ translateY: 24 }] } },
  animationDuration: 140,
  animationTimingFunction: 'ease-out' as const,
};

/** The card of an overlay, which rises into place. */
export function Entrance({ style, children }: PropsWithChildren<{ readonly style: StyleProp<ViewStyle> }>) {
  useFocusEntry();
  return (
    <Animated.View style={[style, { zIndex: 1 }, !useReducedMotion() && RISE]}>{children}</Animated.View>
  );
}
