import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { PlantPicture } from '@/components/plants/PlantPicture';
import { Card } from '@/components/ui/Card';
import { BAR_TEXT_SCALE, MaxTextScale, Text } from '@/components/ui/Text';
import { layout, RADIUS, themedStyles, useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/contexts/format';
import { countUpTo } from '@/services/collections';
import { periodsOf, type Plant } from '@/services/model/plant';
import type { Calendar } from '@/services/rules/calendar';

import { TaskIcon } from './TaskIcon';

const LANE_PX = 16;
const ICON_COLUMN_PX = 24;

const percent = (share: number) => `${100 * share}%` as const;

export const TimelineRow = memo(function TimelineRow({
  plant,
  calendar,
}: {
  readonly plant: Plant;
  readonly calendar: Calendar;
}) {
  const format = useFormat();
  const colors = useColors();
  const styles = useStyles();
  const periods = periodsOf(plant);
  const spoken = periods.map(
    ({ task, period }) => `${format.t(`plants.task.${task}`)}: ${format.dayRange(calendar.windowOf(period))}`,
  );
  return (
    <Touchable
      label={[format.plant(plant), ...spoken].join(', ')}
      style={styles.target}
      onPress={() => router.push(`/plants/${plant.id}`)}
    >
      <Card style={styles.card}>
        <View style={layout.row}>
          <PlantPicture plant={plant} size={30} />
          <Text variant="strong">{format.plant(plant)}</Text>
        </View>
        <View style={styles.year}>
          <MaxTextScale value={BAR_TEXT_SCALE}>
            <View style={styles.months}>
              {countUpTo(12).map((number) => (
                <Text key={number} variant="tiny" color="muted" style={styles.month}>
                  {format.month(calendar.firstMonth + number - 1, 'narrow')}
                </Text>
              ))}
            </View>
          </MaxTextScale>
          {periods.map(({ task, period }) => (
            <View key={task} style={styles.lane}>
              <View style={styles.laneIcon}>
                <TaskIcon task={task} size={LANE_PX} />
              </View>
              {calendar.sharesOf(period).map(({ from, to }, index) => (
                <View
                  key={index}
                  style={[
                    styles.window,
                    { left: percent(from), width: percent(to - from), backgroundColor: colors[task] },
                  ]}
                />
              ))}
            </View>
          ))}
          <View style={[styles.today, { left: percent(calendar.todayShare) }]} />
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  target: { borderRadius: RADIUS.card },
  card: { gap: 6, padding: 12 },
  year: { marginLeft: ICON_COLUMN_PX, paddingTop: 20, paddingBottom: 2 },
  months: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  month: { flex: 1, textAlign: 'center', borderLeftWidth: 1, borderColor: colors.line },
  lane: { height: LANE_PX, justifyContent: 'center' },
  laneIcon: { position: 'absolute', left: -ICON_COLUMN_PX },
  window: { position: 'absolute', minWidth: 4, height: 10, borderRadius: 5 },
  today: { position: 'absolute', top: 16, bottom: 0, width: 2, marginLeft: -1, backgroundColor: colors.text },
}));
