import { StyleSheet, View } from 'react-native';

import { UndoButtons } from '@/components/canvas/UndoButtons';
import { IconButton } from '@/components/ui/IconButton';
import { GUTTER } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { usePlan } from '@/hooks/usePlan';
import { toggleSelectMode } from '@/services/plan/commands/modes';
import { redo, undo } from '@/services/plan/commands/undo';

export function PlanToolbar() {
  const { t } = useFormat();
  const { run } = usePlanEditor();
  const undoStack = usePlan((state) => state.undoStack);
  const isSelecting = usePlan(({ tool }) => tool.name === 'multiSelect');
  return (
    <View style={styles.toolbar}>
      <UndoButtons stack={undoStack} onUndo={() => run(undo)} onRedo={() => run(redo)} />
      <IconButton
        icon="selection-drag"
        label={t(isSelecting ? 'plan.select.stop' : 'plan.select.several')}
        isTinted={isSelecting}
        onPress={() => run(toggleSelectMode)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
});
