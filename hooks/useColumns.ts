import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from './useLayout';

const MIN_COLUMN_PX = 300;

/** How many cards go side by side in the window, and how wide each is. */
export function useColumns(gapPx: number) {
  const { width, textScale } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const room = width - left - right - gapPx;
  const columns = Math.max(1, Math.floor(room / (MIN_COLUMN_PX * Math.sqrt(textScale) + gapPx)));
  return { columns, columnWidth: room / columns - gapPx };
}
