import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { BAR_TEXT_SCALE, MaxTextScale, Text } from '@/components/ui/Text';
import { RADIUS } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { useLayout } from '@/hooks/useLayout';
import { duplicate } from '@/services/plan/commands/duplicate';
import { openNudgePad, openSheet } from '@/services/plan/commands/modes';
import { startRepeat } from '@/services/plan/commands/repeat';
import { rotateBy } from '@/services/plan/commands/reshape';
import { ROTATE_STEP_DEG } from '@/services/plan/edits';
import type { Command } from '@/services/plan/state';

interface Props {
  readonly icon: IconName;
  readonly label: string;
  readonly text?: string;
  readonly command: Command;
}

export function Action({ icon, label, text = label, command }: Props) {
  const { run } = usePlanEditor();
  return (
    <Touchable label={label} style={styles.action} onPress={() => run(command)}>
      <Icon name={icon} />
      <Text variant="tiny">{text}</Text>
    </Touchable>
  );
}

/** The last line of the panel, so that the buttons stay under the finger when lines above come and go. */
export const SelectionActions = memo(function SelectionActions() {
  const { t } = useFormat();
  const { isNarrow, isShort, isWide } = useLayout();
  return (
    <MaxTextScale value={isNarrow || isShort ? 1 : BAR_TEXT_SCALE}>
      <View style={[styles.actions, isWide && styles.besideHeading]}>
        <Action
          icon="rotate-left"
          text={`−${ROTATE_STEP_DEG}°`}
          label={t('plan.rotateLeft')}
          command={rotateBy(-ROTATE_STEP_DEG)}
        />
        <Action
          icon="rotate-right"
          text={`+${ROTATE_STEP_DEG}°`}
          label={t('plan.rotateRight')}
          command={rotateBy(ROTATE_STEP_DEG)}
        />
        <Action icon="content-duplicate" label={t('plan.duplicate')} command={duplicate} />
        <Action icon="dots-grid" label={t('plan.repeat.title')} command={startRepeat} />
        <Action icon="cursor-move" label={t('plan.nudge.title')} command={openNudgePad} />
        <Action icon="dots-horizontal" label={t('plan.more')} command={openSheet({ name: 'more' })} />
      </View>
    </MaxTextScale>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', marginHorizontal: -12 },
  besideHeading: { flexGrow: 1, flexShrink: 1, flexBasis: 380, marginHorizontal: 0 },
  action: {
    alignItems: 'center',
    gap: 3,
    minWidth: 44,
    minHeight: 54,
    paddingHorizontal: 2,
    borderRadius: RADIUS.field,
  },
});
