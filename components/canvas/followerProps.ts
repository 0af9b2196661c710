import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

import type { Placing } from '@/services/canvas/camera';

export interface FollowerProps<State> extends PropsWithChildren {
  readonly store: StoreApi<State>;
  /** Must be stable. */
  readonly placingOf: (state: State) => Placing;
  readonly style: StyleProp<ViewStyle>;
}
