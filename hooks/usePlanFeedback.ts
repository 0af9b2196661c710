import { useEffect } from 'react';

import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useRuntime } from '@/contexts/runtime';
import { previewOf } from '@/services/canvas/canvas';
import { spokenResult } from '@/services/plan/describe';
import { hasJustSnapped } from '@/services/plan/preview';

/** A held key is announced once, when it rests. */
const ANNOUNCE_AFTER_MS = 200;

/** What the plan says without the screen: a tick when a drag snaps, and the result of each edit, spoken. */
export function usePlanFeedback(): void {
  const format = useFormat();
  const { store, canvas } = usePlanEditor();
  const { services, messages } = useRuntime();

  useEffect(
    () =>
      canvas.store.subscribe((now, before) => {
        if (hasJustSnapped(previewOf(before), previewOf(now))) services.hapticTick();
      }),
    [canvas, services],
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe((now, before) => {
      if (now.draft === before.draft && now.selection === before.selection) return;
      clearTimeout(timer);
      timer = setTimeout(() => messages.announce(spokenResult(format, store.getState())), ANNOUNCE_AFTER_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, messages, format]);
}
