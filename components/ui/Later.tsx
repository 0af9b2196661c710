import { useDeferredValue, type PropsWithChildren } from 'react';

/** For what the eye does not need at once: it renders just after the first frame, so the tap is answered sooner. */
export function Later({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
