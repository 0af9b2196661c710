import { Button } from '@/components/ui/Button';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { leaveTool } from '@/services/plan/commands/modes';
import { selectAll } from '@/services/plan/commands/select';

import { PanelHeading } from './PanelHeading';

export function GatherPanel() {
  const { t } = useFormat();
  const { run } = usePlanEditor();
  return (
    <>
      <PanelHeading title={t('plan.select.several')} detail={t('plan.select.hint')}>
        <Button label={t('common.done')} onPress={() => run(leaveTool)} />
      </PanelHeading>
      <Button look="plain" icon="select-all" label={t('plan.select.all')} onPress={() => run(selectAll)} />
    </>
  );
}
