import { useWindowDimensions } from 'react-native';

import { useRuntime } from '@/contexts/runtime';

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * (useRuntime().services.textScale ?? 1);
  return {
    width,
    height,
    textScale,
    /** There is room to dock the plant picker beside the bed. */
    isWide: width >= 720 && height >= 600,
    /** A phone on its side: panels go beside the canvas instead of under it. */
    isShort: height < 600 && width > height && width >= 560,
    isNarrow: width / textScale < 360,
    /** Things that usually share a line have to be stacked. */
    isCramped: width / textScale < 270,
  };
}
