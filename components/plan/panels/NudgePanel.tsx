import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useHeldPress } from '@/hooks/useHeldPress';
import { usePlan, usePlanCanvas, useSelection } from '@/hooks/usePlan';
import { FINE_STEP_CM, LARGE_STEP_CM } from '@/services/measures/units';
import { leaveTool, openSheet, revealSelection } from '@/services/plan/commands/modes';
import { nudge, type Way } from '@/services/plan/commands/move';
import { positionText } from '@/services/plan/describe';

import { PanelHeading } from './PanelHeading';

const WAYS: Way[] = ['left', 'up', 'down', 'right'];

function NudgeButton({ way, isLarge }: { readonly way: Way; readonly isLarge: boolean }) {
  const { t } = useFormat();
  const { run } = usePlanEditor();
  const press = useHeldPress((hold) => run(nudge(way, isLarge), hold));
  return <IconButton isTinted icon={`arrow-${way}`} label={t(`plan.nudge.${way}`)} {...press} />;
}

export function NudgePanel() {
  const format = useFormat();
  const { t, units } = format;
  const { run } = usePlanEditor();
  const { name, selected } = useSelection();
  const position = positionText(
    format,
    usePlan(({ draft }) => draft.outline),
    selected,
  );
  const [isLarge, setLarge] = useState(false);
  const steps = [FINE_STEP_CM[units], LARGE_STEP_CM[units]];

  const coveredPx = usePlanCanvas((state) => state.coveredPx);
  useEffect(() => run(revealSelection), [run, coveredPx]);

  return (
    <>
      <PanelHeading
        title={name}
        detail={position}
        isEditable
        aria-label={`${t('plan.position.edit')}: ${position}`}
        onPress={() => run(openSheet({ name: 'position' }))}
      >
        <Button label={t('common.done')} onPress={() => run(leaveTool)} />
      </PanelHeading>
      <View style={[layout.wrap, styles.pad]}>
        <Choice
          hidesLabel
          label={t('plan.nudge.step')}
          options={steps}
          value={steps[Number(isLarge)]}
          textOf={format.length}
          onChange={(step) => setLarge(step === LARGE_STEP_CM[units])}
        />
        <View style={styles.arrows}>
          {WAYS.map((way) => (
            <NudgeButton key={way} way={way} isLarge={isLarge} />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pad: { justifyContent: 'space-between', paddingHorizontal: 4, paddingBottom: 4 },
  arrows: { flexDirection: 'row', gap: 6 },
});
