import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/contexts/runtime';
import { catalogueWith } from '@/services/catalogue/catalogue';
import { findBed } from '@/services/garden/beds';
import { plantingsIn } from '@/services/garden/plantings';
import type { Garden, GardenChange } from '@/services/model/garden';

export function useGarden<Value>(select: (garden: Garden) => Value): Value {
  return useStore(useRuntime().garden.store, ({ garden }) => select(garden));
}

export const useSettings = () => useGarden(({ settings }) => settings);

export const useCatalogue = () => useGarden(({ customPlants }) => catalogueWith(customPlants));

export const useBed = (bedId: string) => useGarden((garden) => findBed(garden, bedId));

export const usePlanting = (plantingId?: string) =>
  useGarden(({ plantings }) => plantings.find(({ id }) => id === plantingId));

export const useBedPlantings = (bedId: string) =>
  useGarden(useShallow((garden: Garden) => plantingsIn(garden, bedId)));

/** Applies a change, and shows a toast if it could not be written. The change is kept either way. */
export function useChangeGarden(): (change: GardenChange) => Promise<boolean> {
  const { garden, messages, i18n } = useRuntime();
  return useCallback(
    async (change) => {
      const isWritten = await garden.apply(change);
      if (!isWritten) messages.toast(i18n.t('storage.writeFailed'));
      return isWritten;
    },
    [garden, messages, i18n],
  );
}
