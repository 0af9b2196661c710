import { useState } from 'react';
import { useStore } from 'zustand';

import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useRuntime } from '@/contexts/runtime';
import type { CanvasState } from '@/services/canvas/canvas';
import type { Bed } from '@/services/model/bed';
import { MAX_COPIES, MAX_PLANTINGS } from '@/services/model/limits';
import { nameOf } from '@/services/plan/describe';
import { createPlanEditor, type PlanEditor } from '@/services/plan/planEditor';
import type { Preview } from '@/services/plan/preview';
import { selectedOf } from '@/services/plan/selectors';
import type { PlanState } from '@/services/plan/state';

/** The bed's editor, which is made on first use and lives until the gardener leaves the bed. */
export function usePlanEditorOf(bed: Bed): PlanEditor {
  const { planEditors, garden, today, clipboard, services, messages, i18n } = useRuntime();
  const [editor] = useState(() =>
    planEditors.open(bed.id, () =>
      createPlanEditor(bed, {
        garden,
        today,
        clipboard,
        newId: services.newId,
        notify: (notice) =>
          messages.toast(i18n.t(`plan.notice.${notice}`, { copies: MAX_COPIES, plantings: MAX_PLANTINGS })),
      }),
    ),
  );
  return editor;
}

export function usePlan<Value>(select: (state: PlanState) => Value): Value {
  return useStore(usePlanEditor().store, select);
}

export function usePlanCanvas<Value>(select: (state: CanvasState<Preview>) => Value): Value {
  return useStore(usePlanEditor().canvas.store, select);
}

export function useSavePlan(): () => void {
  const { messages, i18n } = useRuntime();
  const editor = usePlanEditor();
  return async () => messages.toast(i18n.t((await editor.save()) ? 'common.saved' : 'storage.writeFailed'));
}

/** The selected plantings, with the name and the picture that stand for them. */
export function useSelection() {
  const format = useFormat();
  const selected = usePlan(selectedOf);
  const catalogue = usePlan((state) => state.catalogue);
  return {
    selected,
    name: nameOf(format, { catalogue }, selected),
    plant: selected[0] && catalogue.get(selected[0].plantId),
    hasOnlyAreas: selected.every(({ shape }) => shape === 'polygon'),
  };
}
