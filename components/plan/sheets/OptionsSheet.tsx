import { useStore } from 'zustand';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useRuntime } from '@/contexts/runtime';
import { useChangeGarden } from '@/hooks/useGarden';
import { usePlan } from '@/hooks/usePlan';
import { changeSettings } from '@/services/garden/settings';
import { openSheet } from '@/services/plan/commands/modes';
import { selectAll } from '@/services/plan/commands/select';

export function OptionsSheet() {
  const { t } = useFormat();
  const { run, paste } = usePlanEditor();
  const changeGarden = useChangeGarden();
  const isSnapping = usePlan((state) => state.isSnapping);
  const canPaste = useStore(useRuntime().clipboard, ({ plantings }) => plantings.length > 0);
  return (
    <Sheet title={t('plan.options')}>
      <SwitchRow
        icon="magnet"
        title={t('plan.snapping.title')}
        detail={t('plan.snapping.detail')}
        value={isSnapping}
        onChange={(snapping) => changeGarden(changeSettings({ snapping }))}
      />
      <Row icon="select-all" title={t('plan.select.all')} onPress={() => run(selectAll)} />
      <Row icon="content-paste" title={t('plan.paste')} disabled={!canPaste} onPress={() => paste()} />
      <Row
        icon="help-circle-outline"
        title={t('help.title')}
        onPress={() => run(openSheet({ name: 'help' }))}
      />
    </Sheet>
  );
}
