import { useDeferredValue, type PropsWithChildren } from 'react';

/** For what starts below the screen: it renders just after the first frame, so the tap is answered sooner. */
export function Later({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
