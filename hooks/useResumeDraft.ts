import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { findBed } from '@/services/garden/beds';

/** Leaving a plan saves or discards its draft. One that is there at launch was interrupted, so it is reopened. */
export function useResumeDraft(): void {
  const { garden, claimLaunch } = useRuntime();
  const navigation = useNavigation();
  useEffect(() => {
    if (!claimLaunch() || !navigation.isFocused()) return;
    const stored = garden.store.getState().garden;
    const draft = stored.drafts.at(-1);
    if (draft && findBed(stored, draft.id)) router.push(`/beds/${draft.id}`);
  }, [garden, claimLaunch, navigation]);
}
