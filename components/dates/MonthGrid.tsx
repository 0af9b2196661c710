import { useState } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { BAR_TEXT_SCALE, MaxTextScale, Text } from '@/components/ui/Text';
import { RADIUS, themedStyles, TOUCH_TARGET } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/contexts/format';
import { useRuntime } from '@/contexts/runtime';
import { addMonths, monthOf, monthPage, yearOf, type Day } from '@/services/measures/day';

/** A hair under a seventh, so that rounding never wraps a week early. */
const COLUMN = '14.28%';

interface Props {
  readonly value: Day;
  readonly today: Day;
  onChange(day: Day): void;
}

export function MonthGrid({ value, today, onChange }: Props) {
  const format = useFormat();
  const { messages } = useRuntime();
  const styles = useStyles();
  const [shown, setShown] = useState(value);
  const page = monthPage(shown, format.firstWeekday);

  const monthText = (day: Day, width: 'short' | 'long') =>
    `${format.month(monthOf(day), width)} ${yearOf(day)}`;
  function turnTo(day: Day) {
    setShown(day);
    messages.announce(monthText(day, 'long'));
  }
  const turn = (months: number, icon: IconName, label: string) => (
    <IconButton icon={icon} label={label} onPress={() => turnTo(addMonths(shown, months))} />
  );
  return (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <View style={styles.grid}>
        {turn(-12, 'chevron-double-left', format.t('dates.previousYear'))}
        {turn(-1, 'chevron-left', format.t('dates.previousMonth'))}
        <Text variant="strong" style={styles.month}>
          {monthText(shown, 'short')}
        </Text>
        {turn(1, 'chevron-right', format.t('dates.nextMonth'))}
        {turn(12, 'chevron-double-right', format.t('dates.nextYear'))}
      </View>
      <View aria-hidden style={styles.grid}>
        {page.slice(0, 7).map((day) => (
          <Text key={day} variant="tiny" color="muted" style={styles.weekday}>
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {page.map((day, index) =>
          monthOf(day) === monthOf(shown) ? (
            <Touchable
              key={index}
              label={format.day(day)}
              aria-current={day === value}
              style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
              onPress={() => onChange(day)}
            >
              <Text color={day === value ? 'onPrimary' : 'text'}>{Number(day.slice(-2))}</Text>
            </Touchable>
          ) : (
            <View key={index} style={styles.day} />
          ),
        )}
      </View>
    </MaxTextScale>
  );
}

const useStyles = themedStyles((colors) => ({
  // It reaches into the sheet's margins, so that seven days are wide enough for a thumb on the narrowest phone.
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginHorizontal: -14 },
  month: { flex: 1, textAlign: 'center' },
  weekday: { width: COLUMN, paddingVertical: 6, textAlign: 'center' },
  day: { alignItems: 'center', width: COLUMN, minWidth: 0, height: TOUCH_TARGET, borderRadius: RADIUS.field },
  today: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.primary },
}));
