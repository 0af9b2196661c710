import { useRef } from 'react';
import { View } from 'react-native';

import { useFollow } from '@/hooks/useFollow';

import type { FollowerProps } from './followerProps';

/** In a browser Reanimated has no thread of its own, so setting the transform is the same with less work. */
export function Follower<State>({ store, placingOf, style, children }: FollowerProps<State>) {
  const ref = useRef<View>(null);
  useFollow(store, placingOf, ({ left, top, scaleX = 1, scaleY = 1 }) => {
    (ref.current as unknown as HTMLElement).style.transform =
      `matrix(${scaleX},0,0,${scaleY},${left},${top})`;
  });
  return (
    <View ref={ref} style={style}>
      {children}
    </View>
  );
}
