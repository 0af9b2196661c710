import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { BedRoute } from '@/components/beds/BedRoute';
import { Stage } from '@/components/canvas/Stage';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useKeys } from '@/hooks/useKeys';
import { useLayout } from '@/hooks/useLayout';
import { usePlan } from '@/hooks/usePlan';
import { usePlanFeedback } from '@/hooks/usePlanFeedback';
import { openSheet } from '@/services/plan/commands/modes';
import { pressKey } from '@/services/plan/keys';

import { DragLayer } from './canvas/DragLayer';
import { StillLayer } from './canvas/StillLayer';
import { PlanPanel } from './panels/PlanPanel';
import { PlanHeader } from './PlanHeader';
import { PlanPicker } from './PlanPicker';
import { PlanToolbar } from './PlanToolbar';
import { PlanSheets } from './sheets/PlanSheets';

const PANEL_PX = 176;

function Plan() {
  const { t } = useFormat();
  const editor = usePlanEditor();
  const name = usePlan(({ bed }) => bed.name);
  const { isShort, width, textScale } = useLayout();
  const sharesHeader = isShort && width / textScale >= 740;
  useKeys(useCallback((press) => pressKey(editor, press), [editor]));
  usePlanFeedback();

  const tools = (
    <>
      <IconButton
        icon="tune-variant"
        label={t('plan.options')}
        onPress={() => editor.run(openSheet({ name: 'menu' }))}
      />
      <IconButton
        icon="format-list-bulleted"
        label={t('plan.list.title')}
        onPress={() => editor.run(openSheet({ name: 'list' }))}
      />
    </>
  );
  return (
    <Screen title={name}>
      <PlanHeader>{sharesHeader && <PlanToolbar />}</PlanHeader>
      <View style={styles.columns}>
        <PlanPicker />
        <View style={layout.fill}>
          {!sharesHeader && <PlanToolbar />}
          <Stage
            canvas={editor.canvas}
            label={t('plan.canvas', { name })}
            panel={<PlanPanel />}
            panelPx={PANEL_PX}
            tools={tools}
          >
            <StillLayer />
            <DragLayer />
          </Stage>
        </View>
      </View>
      <PlanSheets />
    </Screen>
  );
}

export function PlanScreen() {
  return (
    <BedRoute>
      <Plan />
    </BedRoute>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });
