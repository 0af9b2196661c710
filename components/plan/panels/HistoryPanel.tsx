import Slider from '@react-native-community/slider';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TOUCH_TARGET, useColors } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { usePlanEditor } from '@/contexts/planEditor';
import { usePlan, useSelection } from '@/hooks/usePlan';
import { unique } from '@/services/collections';
import { addDays, daysBetween, earlierOf, laterOf, type Day } from '@/services/measures/day';
import { viewAsOf } from '@/services/plan/commands/dates';
import { shownOf } from '@/services/plan/selectors';
import { totalCount } from '@/services/rules/count';
import { spanAround } from '@/services/rules/span';

import { PanelHeading } from './PanelHeading';

/** The scrubber reaches a little past the first and last change, so that both sides of each can be seen. */
const MARGIN_DAYS = 14;

function Scrubber({ asOf }: { readonly asOf: Day }) {
  const { t, day } = useFormat();
  const { primary, fieldLine } = useColors();
  const { run } = usePlanEditor();
  const plantings = usePlan(({ draft }) => draft.plantings);
  const today = usePlan((state) => state.today);
  const changes = useMemo(
    () =>
      unique([
        today,
        ...plantings.flatMap(({ plantedOn, finishedOn }) => [plantedOn, finishedOn ?? today]),
      ]).sort(),
    [plantings, today],
  );
  const first = earlierOf(asOf, addDays(changes[0] ?? today, -MARGIN_DAYS));
  const last = laterOf(asOf, addDays(changes.at(-1) ?? today, MARGIN_DAYS));
  const stepTo = (target?: Day) => ({ disabled: !target, onPress: () => target && run(viewAsOf(target)) });
  return (
    <View style={styles.scrubber}>
      <IconButton
        icon="skip-previous"
        label={t('plan.history.previous')}
        {...stepTo(changes.filter((each) => each < asOf).at(-1))}
      />
      <Slider
        // The native slider reads only the older names of these props.
        accessibilityLabel={t('plan.history.title')}
        accessibilityValue={{ text: day(asOf) }}
        aria-valuenow={daysBetween(first, asOf)}
        aria-valuetext={day(asOf)}
        style={styles.slider}
        step={1}
        maximumValue={daysBetween(first, last)}
        value={daysBetween(first, asOf)}
        thumbTintColor={primary}
        minimumTrackTintColor={primary}
        maximumTrackTintColor={fieldLine}
        onValueChange={(days) => run(viewAsOf(addDays(first, days)))}
      />
      <IconButton
        icon="skip-next"
        label={t('plan.history.next')}
        {...stepTo(changes.find((each) => each > asOf))}
      />
    </View>
  );
}

export function HistoryPanel({ asOf }: { readonly asOf: Day }) {
  const { t, span } = useFormat();
  const { run } = usePlanEditor();
  const { selected, name } = useSelection();
  const count = usePlan((state) => totalCount(shownOf(state)));
  const detail = selected.length ? `${name} · ${span(spanAround(selected))}` : t('common.plants', { count });
  return (
    <>
      <PanelHeading icon="lock-outline" title={t('plan.history.readOnly')} detail={detail} />
      <Scrubber asOf={asOf} />
      <Button label={t('plan.history.leave')} onPress={() => run(viewAsOf(null))} />
    </>
  );
}

const styles = StyleSheet.create({
  scrubber: { flexDirection: 'row', alignItems: 'center', marginTop: -8 },
  slider: { flex: 1, height: TOUCH_TARGET },
});
