import type { PropsWithChildren } from 'react';

import { usePlanEditor } from '@/contexts/planEditor';
import { requiredContext } from '@/contexts/requiredContext';
import { useSampled } from '@/hooks/useSampled';
import { previewOf, type CanvasState } from '@/services/canvas/canvas';
import { hasChangedFit, hasJustSnapped, type Preview } from '@/services/plan/preview';

type Sample = CanvasState<Preview>;

const [SampleContext, useDragSample] = requiredContext<Sample>('DragSample');

export { useDragSample };

const wholeState = (state: Sample) => state;

const isNews = (before: Sample, now: Sample) =>
  [hasJustSnapped, hasChangedFit].some((test) => test(previewOf(before), previewOf(now)));

/**
 * What follows the finger is moved by `Follower`s. Hatching, guides and figures render from these samples,
 * which reach them by context so that the layers around them do not render too.
 */
export function DragSample({ children }: PropsWithChildren) {
  return (
    <SampleContext value={useSampled(usePlanEditor().canvas.store, wholeState, isNews)}>
      {children}
    </SampleContext>
  );
}
