import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useBrowserBack } from './useBrowserBack';

/**
 * Holds the gardener on a screen with unsaved changes until they decide. `onLeft` runs when they really leave,
 * which is not the same as unmounting: that also happens when a folding phone rebuilds the screen.
 */
export function useLeaveGuard(hasChanges: boolean, onLeft?: () => void) {
  const navigation = useNavigation();
  const [asked, setAsked] = useState<{ go(): void } | null>(null);
  const [allowed, setAllowed] = useState<{ go(): void } | null>(null);

  const isGuarding = hasChanges && !allowed;
  usePreventRemove(isGuarding, ({ data }) => setAsked({ go: () => navigation.dispatch(data.action) }));

  useBrowserBack(
    isGuarding,
    useCallback(() => setAsked({ go: navigation.goBack }), [navigation]),
  );

  const onRemove = useEffectEvent(() => !isGuarding && onLeft?.());
  useEffect(() => navigation.addListener('beforeRemove', () => onRemove()), [navigation]);

  // Navigation waits for the render that lifts the guard, or the guard would stop it.
  useEffect(() => allowed?.go(), [allowed]);

  return {
    isAsking: asked !== null && !allowed,
    stay: () => setAsked(null),
    /** Goes where the gardener was heading when they were asked. */
    proceed: () => setAllowed(asked),
    /** Leaves without asking, as after a save. */
    leaveBy: (go: () => void) => setAllowed({ go }),
  };
}

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;
