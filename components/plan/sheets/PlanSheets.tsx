import { LeaveDialog } from '@/components/ui/LeaveDialog';
import { Overlay } from '@/components/ui/Overlay';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useRuntime } from '@/contexts/runtime';
import { useLeaveGuard, type LeaveGuard } from '@/hooks/useLeaveGuard';
import { usePlan, useSavePlan } from '@/hooks/usePlan';
import { closeSheet } from '@/services/plan/commands/modes';
import { canSave, hasChanges } from '@/services/plan/selectors';
import type { Sheet } from '@/services/plan/state';

import { AdviceSheet } from './AdviceSheet';
import { HelpSheet } from './HelpSheet';
import { MoreSheet } from './MoreSheet';
import { OptionsSheet } from './OptionsSheet';
import { PlantingListSheet } from './PlantingListSheet';
import { PositionSheet } from './PositionSheet';
import { RepeatSheet } from './RepeatSheet';
import { SizeSheet } from './SizeSheet';

function contentOf(sheet: Sheet) {
  switch (sheet.name) {
    case 'picker':
      return null;
    case 'more':
      return <MoreSheet />;
    case 'list':
      return <PlantingListSheet />;
    case 'menu':
      return <OptionsSheet />;
    case 'help':
      return <HelpSheet />;
    case 'size':
      return <SizeSheet />;
    case 'position':
      return <PositionSheet />;
    case 'advice':
      return <AdviceSheet ids={sheet.ids} />;
    case 'repeat':
      return <RepeatSheet options={sheet.options} />;
  }
}

function LeavePlanDialog({ guard }: { readonly guard: LeaveGuard }) {
  const { t } = useFormat();
  const { discard } = usePlanEditor();
  const save = useSavePlan();
  const thenLeave = (act: () => void) => () => {
    act();
    guard.proceed();
  };
  return (
    <LeaveDialog
      obstacle={usePlan(canSave) ? undefined : t('plan.cannotSave')}
      onSave={thenLeave(save)}
      onDiscard={thenLeave(discard)}
    />
  );
}

/** Whatever is open over the plan, in one overlay. */
export function PlanSheets() {
  const { run } = usePlanEditor();
  const { planEditors } = useRuntime();
  const bedId = usePlan(({ bed }) => bed.id);
  const sheet = usePlan((state) => state.sheet);
  const guard = useLeaveGuard(usePlan(hasChanges), () => planEditors.close(bedId));

  function close() {
    run(closeSheet);
    guard.stay();
  }
  const content = (sheet && contentOf(sheet)) ?? (guard.isAsking && <LeavePlanDialog guard={guard} />);
  return content ? <Overlay onClose={close}>{content}</Overlay> : null;
}
