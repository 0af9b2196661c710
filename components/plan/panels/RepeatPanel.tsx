import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { usePlan } from '@/hooks/usePlan';
import { MAX_COPIES } from '@/services/model/limits';
import { PATTERNS, type RepeatOptions, type RowDirection } from '@/services/placement/repeat';
import { leaveTool, openSheet } from '@/services/plan/commands/modes';
import { adjustRepeat, applyRepeat, repeatPreviewOf } from '@/services/plan/commands/repeat';

import { PanelHeading } from './PanelHeading';

const DIRECTIONS: [RowDirection, IconName][] = [
  ['leftAndRight', 'arrow-left-right'],
  ['upAndDown', 'arrow-up-down'],
  ['left', 'arrow-left'],
  ['right', 'arrow-right'],
  ['up', 'arrow-up'],
  ['down', 'arrow-down'],
];

export function RepeatPanel({ options }: { readonly options: RepeatOptions }) {
  const { t, length } = useFormat();
  const { run } = usePlanEditor();
  const { copies, isCapped } = usePlan(repeatPreviewOf);
  const isRow = options.pattern === 'row';
  const amount =
    isRow && options.count ? t('plan.repeat.upTo', { number: options.count }) : t('plan.repeat.asManyAsFit');
  const settings = `${t('plan.repeat.gap')} ${length(options.gapCm)} · ${amount}`;
  return (
    <>
      {isCapped && (
        <Text variant="caption" color="muted">
          {t('plan.notice.tooManyCopies', { copies: MAX_COPIES })}
        </Text>
      )}
      {isRow && (
        <View role="radiogroup" aria-label={t('plan.repeat.direction')} style={styles.directions}>
          {DIRECTIONS.map(([direction, icon]) => {
            const isOn = direction === options.direction;
            return (
              <IconButton
                key={direction}
                role="radio"
                aria-checked={isOn}
                isTinted={isOn}
                icon={icon}
                label={t(`plan.repeat.${direction}`)}
                onPress={() => run(adjustRepeat({ direction }))}
              />
            );
          })}
        </View>
      )}
      <Strip style={styles.patterns}>
        <Choice
          hidesLabel
          label={t('plan.repeat.pattern')}
          options={PATTERNS}
          value={options.pattern}
          textOf={(pattern) => t(`plan.repeat.${pattern}`)}
          onChange={(pattern) => run(adjustRepeat({ pattern }))}
        />
      </Strip>
      <PanelHeading
        title={copies.length ? t('plan.repeat.copies', { count: copies.length }) : t('plan.repeat.noRoom')}
        detail={settings}
        isEditable
        aria-live="polite"
        onPress={() => run(openSheet({ name: 'repeat', options }))}
      >
        <IconButton icon="close" label={t('common.cancel')} onPress={() => run(leaveTool)} />
        <Button label={t('common.apply')} disabled={!copies.length} onPress={() => run(applyRepeat)} />
      </PanelHeading>
    </>
  );
}

const styles = StyleSheet.create({
  directions: { flexDirection: 'row', justifyContent: 'space-between' },
  patterns: { paddingHorizontal: 4 },
});
