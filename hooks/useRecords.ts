import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Garden } from '@/services/model/garden';

import { useGarden } from './useGarden';

/** The garden's records, held still while the tab is out of sight, so that a save does not pay for redoing its sums. */
export function useRecords(): Pick<Garden, 'beds' | 'plantings' | 'harvests'> {
  const latest = useGarden(
    useShallow(({ beds, plantings, harvests }: Garden) => ({ beds, plantings, harvests })),
  );
  const [shown, setShown] = useState(latest);
  if (useIsFocused() && shown !== latest) setShown(latest);
  return shown;
}
