import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { UndoButtons } from '@/components/canvas/UndoButtons';
import { DatePicker } from '@/components/dates/DatePicker';
import { IconButton } from '@/components/ui/IconButton';
import { BAR_TEXT_SCALE, MaxTextScale } from '@/components/ui/Text';
import { GUTTER } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useLayout } from '@/hooks/useLayout';
import { usePlan } from '@/hooks/usePlan';
import { yearOf } from '@/services/measures/day';
import { setPlantingDate, viewAsOf } from '@/services/plan/commands/dates';
import { toggleSelectMode } from '@/services/plan/commands/modes';
import { redo, undo } from '@/services/plan/commands/undo';

function PlanDate() {
  const { t, day, shortDay } = useFormat();
  const { run } = usePlanEditor();
  const { width, textScale } = useLayout();
  const { asOf, chosenDate, today } = usePlan(
    useShallow((state) => ({ asOf: state.asOf, chosenDate: state.chosenDate, today: state.today })),
  );
  if (asOf)
    return (
      <DatePicker
        isOn
        label={t('plan.history.title')}
        value={asOf}
        onChange={(picked) => run(viewAsOf(picked))}
      />
    );

  const todayText = t(width / textScale < 380 ? 'dates.today' : 'plan.plantingToday');
  const text = chosenDate ? (yearOf(chosenDate) === yearOf(today) ? shortDay : day)(chosenDate) : todayText;
  return (
    <DatePicker
      isOn={!!chosenDate}
      label={t('plan.plantingDate')}
      text={text}
      value={chosenDate ?? today}
      onChange={(picked) => run(setPlantingDate(picked))}
    />
  );
}

function EditingButtons() {
  const { t } = useFormat();
  const { run, store } = usePlanEditor();
  const undoStack = usePlan((state) => state.undoStack);
  const isSelecting = usePlan(({ tool }) => tool.name === 'multiSelect');
  return (
    <>
      <UndoButtons stack={undoStack} onUndo={() => run(undo)} onRedo={() => run(redo)} />
      <IconButton
        icon="selection-drag"
        label={t(isSelecting ? 'plan.select.stop' : 'plan.select.several')}
        isTinted={isSelecting}
        onPress={() => run(toggleSelectMode)}
      />
      <IconButton
        icon="history"
        label={t('plan.history.title')}
        onPress={() => run(viewAsOf(store.getState().today))}
      />
    </>
  );
}

export function PlanToolbar() {
  const isEditing = usePlan(({ asOf }) => !asOf);
  return (
    <MaxTextScale value={useLayout().isNarrow ? 1 : BAR_TEXT_SCALE}>
      <View style={styles.toolbar}>
        <View style={styles.date}>
          <PlanDate />
        </View>
        {isEditing && <EditingButtons />}
      </View>
    </MaxTextScale>
  );
}

const styles = StyleSheet.create({
  date: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',

    paddingLeft: GUTTER,
    paddingRight: 6,
  },
});
