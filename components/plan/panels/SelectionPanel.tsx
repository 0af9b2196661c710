import { IconButton } from '@/components/ui/IconButton';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { usePlan, useSelection } from '@/hooks/usePlan';
import { openSheet } from '@/services/plan/commands/modes';
import { rotateBy } from '@/services/plan/commands/reshape';
import { clearSelection } from '@/services/plan/commands/select';
import { selectionSummary } from '@/services/plan/describe';

import { PanelHeading } from './PanelHeading';
import { Action, SelectionActions } from './SelectionActions';
import { SelectionChips } from './SelectionChips';

export function SelectionPanel() {
  const format = useFormat();
  const { t } = format;
  const { run } = usePlanEditor();
  const { name, plant, hasOnlyAreas } = useSelection();
  const summary = usePlan((state) => selectionSummary(format, state));
  const sizing = hasOnlyAreas && {
    'aria-label': `${t('plan.size.edit')}: ${name}, ${summary}`,
    isEditable: true,
    onPress: () => run(openSheet({ name: 'size' })),
  };
  return (
    <>
      <SelectionChips />
      <PanelHeading plant={plant} title={name} detail={summary} {...sizing}>
        <Action icon="rotate-right-variant" text="90°" label={t('plan.quarterTurn')} command={rotateBy(90)} />
        <IconButton icon="close" label={t('plan.select.clear')} onPress={() => run(clearSelection)} />
      </PanelHeading>
      <SelectionActions />
    </>
  );
}
