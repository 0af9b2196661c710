import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useFollow } from '@/hooks/useFollow';

import type { FollowerProps } from './followerProps';

/** A view that is moved and stretched in every frame, without rendering. */
export function Follower<State>({ store, placingOf, style, children }: FollowerProps<State>) {
  const placing = useSharedValue(placingOf(store.getState()));
  useFollow(store, placingOf, (next) => placing.set(next));
  const placed = useAnimatedStyle(() => {
    const { left, top, scaleX = 1, scaleY = 1 } = placing.get();
    return { transform: [{ translateX: left }, { translateY: top }, { scaleX }, { scaleY }] };
  });
  return <Animated.View style={[style, placed]}>{children}</Animated.View>;
}
