import { DeletePlantingsDialog } from '@/components/journal/DeletePlantingsDialog';
import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { LeaveDialog } from '@/components/ui/LeaveDialog';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useHarvestSelection } from '@/hooks/useHarvestSelection';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { usePlan, useSelection } from '@/hooks/usePlan';
import { useSavePlan } from '@/hooks/useSavePlan';
import { giveUpHarvests, harvestsOfSelection, removeWithHarvests } from '@/services/plan/commands/remove';
import { nameOf } from '@/services/plan/describe';
import { canSave } from '@/services/plan/misfits';
import { clashIf, harvestsAtRisk, possiblyMoved } from '@/services/plan/saveQuestions';

export function DeleteSelectionDialog() {
  const { run } = usePlanEditor();
  const count = usePlan((state) => harvestsOfSelection(state).length);
  return (
    <DeletePlantingsDialog
      name={useSelection().name}
      harvestCount={count}
      onConfirm={() => run(removeWithHarvests)}
    />
  );
}

/** Asks first about harvests that would be lost, and then about established plantings that changed place. */
export function SaveDialog({ onSaved }: { onSaved?(): void }) {
  const format = useFormat();
  const { t } = format;
  const { run } = usePlanEditor();
  const save = useSavePlan();
  const state = usePlan((whole) => whole);

  const atRisk = harvestsAtRisk(state);
  if (atRisk.length) {
    const harvested = state.saved.plantings.filter(({ id }) =>
      atRisk.some(({ plantingId }) => plantingId === id),
    );
    const confirm = () => {
      run(giveUpHarvests(atRisk));
      save(onSaved);
    };
    return (
      <DeletePlantingsDialog
        name={nameOf(format, state, harvested)}
        harvestCount={atRisk.length}
        onConfirm={confirm}
      />
    );
  }

  const answers = (['corrected', 'moved'] as const).map((answer) => ({
    answer,
    clash: clashIf(state, answer),
  }));
  return (
    <Dialog
      title={t('plan.relocation.title')}
      message={t('plan.relocation.message', { name: nameOf(format, state, possiblyMoved(state)) })}
      actions={answers.map(({ answer, clash }) => ({
        label: t(`plan.relocation.${answer}`),
        look: 'tonal',
        disabled: !!clash,
        onPress: () => save(onSaved, answer),
      }))}
    >
      {answers.map(
        ({ answer, clash }) =>
          clash && (
            <Banner
              key={answer}
              tone="info"
              text={`${t(`plan.relocation.${answer}`)} – ${t('dates.clash', { name: nameOf(format, state, [clash]), span: format.span(clash) })}`}
            />
          ),
      )}
    </Dialog>
  );
}

export function SaveBeforeHarvestDialog() {
  const { t } = useFormat();
  const save = useSavePlan();
  const harvest = useHarvestSelection();
  const isSavable = usePlan(canSave);
  return (
    <Dialog
      title={t('harvest.saveFirst.title')}
      message={t(isSavable ? 'harvest.saveFirst.message' : 'plan.cannotSave')}
      actions={[{ label: t('harvest.saveFirst.action'), disabled: !isSavable, onPress: () => save(harvest) }]}
    />
  );
}

export function LeavePlanDialog({ guard }: { readonly guard: LeaveGuard }) {
  const { t } = useFormat();
  const { discard } = usePlanEditor();
  const save = useSavePlan();
  function discardAndLeave() {
    discard();
    guard.proceed();
  }
  return (
    <LeaveDialog
      obstacle={usePlan(canSave) ? undefined : t('plan.cannotSave')}
      onSave={() => save(guard.proceed)}
      onDiscard={discardAndLeave}
    />
  );
}
