import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useRuntime } from '@/contexts/runtime';
import { datesProblem } from '@/services/forms/dates';
import { closeSheet, openSheet } from '@/services/plan/commands/modes';
import { harvestsAtRisk, possiblyMoved, redatedIn, type Relocation } from '@/services/plan/saveQuestions';

/** Saves the plan, after asking what has to be asked. `onSaved` does not run if the gardener backs out. */
export function useSavePlan(): (onSaved?: () => void, relocation?: Relocation) => void {
  const { messages } = useRuntime();
  const format = useFormat();
  const editor = usePlanEditor();

  return async (onSaved, relocation) => {
    const state = editor.store.getState();
    const problem = datesProblem(format, redatedIn(state), state.draft.plantings, state.harvests);
    if (problem) return messages.toast(problem);

    const mustAsk = harvestsAtRisk(state).length || (!relocation && possiblyMoved(state).length);
    if (mustAsk) return editor.run(openSheet({ name: 'save', onSaved }));

    editor.run(closeSheet);
    const written = editor.save(relocation);
    onSaved?.();
    messages.toast(format.t((await written) ? 'common.saved' : 'storage.writeFailed'));
  };
}
