import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/contexts/runtime';
import { useShapeEditor } from '@/contexts/shapeEditor';
import type { View } from '@/services/canvas/camera';
import { previewOf } from '@/services/canvas/canvas';
import type { SideMarks } from '@/services/drawing/outline';
import { sameOutline, type Outline } from '@/services/model/bed';
import { changedSides, problemOfEdit, sidesThatFollow } from '@/services/outline/edits';
import { createShapeEditor, type ShapeEditor } from '@/services/outline/shapeEditor';
import { isNextMeasured, type ShapeState } from '@/services/outline/shapeState';

import { useLeaveGuard } from './useLeaveGuard';

/** A shape editor that starts on this name and outline, and lives until the gardener leaves its screen. */
export function useShapeSession(bedId: string, name: string, outline: Outline) {
  const { shapeEditors, garden } = useRuntime();
  const units = () => garden.store.getState().garden.settings.units;
  // An editor that was left behind is taken up again only if the bed is still as it was then.
  const [key] = useState(() => JSON.stringify([bedId, name, outline]));
  const [editor] = useState(() => shapeEditors.open(key, () => createShapeEditor(name, outline, units)));
  const start = editor.store.getInitialState();
  const hasChanges = useStore(
    editor.store,
    (now) => now.typedCm !== null || now.name !== start.name || !sameOutline(now.outline, start.outline),
  );
  return { editor, guard: useLeaveGuard(hasChanges, () => shapeEditors.close(key)) };
}

export function useShape<Value>(select: (state: ShapeState) => Value): Value {
  return useStore(useShapeEditor().store, select);
}

/** The outline as it is on the screen, which follows a dragged corner. */
export function useLiveOutline(editor: ShapeEditor): Outline {
  const dragged = useStore(editor.canvas.store, previewOf);
  const settled = useStore(editor.store, ({ outline }) => outline);
  return dragged ?? settled;
}

/** An outline is cheap enough to draw again for every frame, so this is the live view. */
export function useShapeView(): View {
  return useStore(
    useShapeEditor().canvas.store,
    useShallow(({ camera, viewport }) => ({ camera, viewport })),
  );
}

/** Which sides are being changed, by typing or by a dragged corner, and which follow. */
export function useSideMarks(): SideMarks {
  const live = useLiveOutline(useShapeEditor());
  const outline = useShape((state) => state.outline);
  const side = useShape((state) => state.selectedSide);
  const keepsNext = useShape(
    (state) => state.selectedSide !== null && isNextMeasured(state, state.selectedSide),
  );
  if (live !== outline)
    return {
      edited: changedSides(outline, live),
      following: [],
      isRefused: problemOfEdit(outline, live) !== null,
    };
  if (side === null) return { edited: [], following: [], isRefused: false };
  return { edited: [side], following: sidesThatFollow(outline, side, keepsNext), isRefused: false };
}
