import { useDeferredValue } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { usePlan } from '@/hooks/usePlan';
import { makeItFit } from '@/services/plan/commands/makeItFit';
import { misfitText } from '@/services/plan/describe';

import { AddPanel } from './AddPanel';
import { GatherPanel } from './GatherPanel';
import { HistoryPanel } from './HistoryPanel';
import { NudgePanel } from './NudgePanel';
import { PlacePanel } from './PlacePanel';
import { RepeatPanel } from './RepeatPanel';
import { SelectionPanel } from './SelectionPanel';

function MisfitBanner() {
  const format = useFormat();
  const { run } = usePlanEditor();
  const text = usePlan((state) => misfitText(format, state));
  return text ? (
    <Banner
      tone="danger"
      text={text}
      action={{ label: format.t('plan.makeItFit'), onPress: () => run(makeItFit) }}
    />
  ) : null;
}

function ToolPanel() {
  const tool = usePlan((state) => state.tool);
  const hasSelection = usePlan(({ selection }) => selection.size > 0);
  // The selection shows on the canvas first, and its panel a moment later.
  const isPanelDue = useDeferredValue(hasSelection);
  if (tool.name === 'place') return <PlacePanel plantId={tool.plantId} />;
  if (tool.name === 'repeat') return <RepeatPanel options={tool.options} />;
  if (tool.name === 'nudge') return <NudgePanel />;
  if (hasSelection && isPanelDue) return <SelectionPanel />;
  return tool.name === 'multiSelect' ? <GatherPanel /> : <AddPanel />;
}

export function PlanPanel() {
  const asOf = usePlan((state) => state.asOf);
  if (asOf) return <HistoryPanel asOf={asOf} />;
  return (
    <>
      <MisfitBanner />
      <ToolPanel />
    </>
  );
}
