import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Canvas } from '@/services/canvas/canvas';
import type { Modifiers } from '@/services/canvas/surface';

const noKeys = (): Modifiers => ({});

/** React Native reports neither a wheel nor held keys on phones. */
export const useMouse = (_canvas: Canvas<unknown>, _view: RefObject<View | null>): (() => Modifiers) =>
  noKeys;
