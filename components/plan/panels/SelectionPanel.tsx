import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useLayout } from '@/hooks/useLayout';
import { usePlan, useSelection } from '@/hooks/usePlan';
import { openSheet } from '@/services/plan/commands/modes';
import { rotateBy } from '@/services/plan/commands/reshape';
import { clearSelection } from '@/services/plan/commands/select';
import { selectionSummary } from '@/services/plan/describe';
import { misfitsOf } from '@/services/plan/misfits';

import { PanelHeading } from './PanelHeading';
import { Action, SelectionActions } from './SelectionActions';
import { SelectionChips } from './SelectionChips';

export function SelectionPanel() {
  const format = useFormat();
  const { t } = format;
  const { run } = usePlanEditor();
  const { name, plant, hasOnlyAreas } = useSelection();
  const summary = usePlan((state) => selectionSummary(format, state));
  // The reason for a misfit takes the chips' room, so that the panel does not grow over the bed.
  const allFits = usePlan((state) => !misfitsOf(state).length);
  const { isWide } = useLayout();
  const sizing = hasOnlyAreas && {
    'aria-label': `${t('plan.size.edit')}: ${name}, ${summary}`,
    isEditable: true,
    onPress: () => run(openSheet({ name: 'size' })),
  };
  return (
    <>
      {allFits && <SelectionChips />}
      <View style={isWide ? styles.bar : styles.stack}>
        <View style={isWide && styles.heading}>
          <PanelHeading plant={plant} title={name} detail={summary} {...sizing}>
            <Action
              icon="rotate-right-variant"
              text="90°"
              label={t('plan.quarterTurn')}
              command={rotateBy(90)}
            />
            <IconButton icon="close" label={t('plan.select.clear')} onPress={() => run(clearSelection)} />
          </PanelHeading>
        </View>
        <SelectionActions />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 6 },
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
