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
import type { Notice, PlanState } from '@/services/plan/state';

/** Gives a bed's editor, which is made on first use and lives until the gardener leaves the bed. */
export function useOpenPlanEditor(): (bed: Bed) => PlanEditor {
  const { planEditors, garden, today, clipboard, services, messages, i18n } = useRuntime();
  const notify = (notice: Notice) =>
    messages.toast(i18n.t(`plan.notice.${notice}`, { copies: MAX_COPIES, plantings: MAX_PLANTINGS }));
  return (bed) =>
    planEditors.open(bed.id, () =>
      createPlanEditor(bed, { garden, today, clipboard, newId: services.newId, notify }),
    );
}

export function usePlan<Value>(select: (state: PlanState) => Value): Value {
  return useStore(usePlanEditor().store, select);
}

export function usePlanCanvas<Value>(select: (state: CanvasState<Preview>) => Value): Value {
  return useStore(usePlanEditor().canvas.store, select);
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
