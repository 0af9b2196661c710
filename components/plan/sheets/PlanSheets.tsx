import { Overlay } from '@/components/ui/Overlay';
import { usePlanEditor } from '@/contexts/planEditor';
import { useRuntime } from '@/contexts/runtime';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePlan } from '@/hooks/usePlan';
import { closeSheet } from '@/services/plan/commands/modes';
import { hasChanges } from '@/services/plan/selectors';
import type { Sheet } from '@/services/plan/state';

import { AdviceSheet } from './AdviceSheet';
import { HelpSheet } from './HelpSheet';
import { MoreSheet } from './MoreSheet';
import { OptionsSheet } from './OptionsSheet';
import { DeleteSelectionDialog, LeavePlanDialog, SaveBeforeHarvestDialog, SaveDialog } from './PlanDialogs';
import { PlantingListSheet } from './PlantingListSheet';
import { PositionSheet } from './PositionSheet';
import { RepeatSheet } from './RepeatSheet';
import { SelectionDatesSheet } from './SelectionDatesSheet';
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
    case 'dates':
      return <SelectionDatesSheet purpose="edit" />;
    case 'finish':
      return <SelectionDatesSheet purpose="finish" />;
    case 'delete':
      return <DeleteSelectionDialog />;
    case 'save':
      return <SaveDialog onSaved={sheet.onSaved} />;
    case 'saveBeforeHarvest':
      return <SaveBeforeHarvestDialog />;
    case 'advice':
      return <AdviceSheet ids={sheet.ids} />;
    case 'repeat':
      return <RepeatSheet options={sheet.options} />;
  }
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
