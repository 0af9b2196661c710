import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { PlantPicture } from '@/components/plants/PlantPicture';
import { Text } from '@/components/ui/Text';
import { layout, useColors } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useCatalogue } from '@/hooks/useGarden';
import { useLayout } from '@/hooks/useLayout';
import { inHandyUnit, type Measure, type PlantTotal } from '@/services/rules/summary';

const BAR_PX = 14;

/** The year before is hollow, so the two differ in more than colour. */
function Bar({ width, isPrevious }: { readonly width: number | `${number}%`; readonly isPrevious: boolean }) {
  const { primary, fieldLine } = useColors();
  return (
    <View aria-hidden style={[styles.bar, { width }]}>
      <Svg width="100%" height={BAR_PX}>
        <Rect
          width="100%"
          height={BAR_PX}
          rx={4}
          fill={isPrevious ? 'none' : primary}
          stroke={isPrevious ? fieldLine : primary}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

export function ChartHeading({ measure, year }: { readonly measure: Measure; readonly year: number }) {
  const { t } = useFormat();
  return (
    <View style={[layout.wrap, styles.heading]}>
      <Text variant="title" heading={2} style={styles.measure}>
        {t(`summary.measure.${measure}`)}
      </Text>
      {[year, year - 1].map((each) => (
        <View key={each} aria-hidden style={layout.row}>
          <Bar width={22} isPrevious={each < year} />
          <Text variant="caption">{each}</Text>
        </View>
      ))}
    </View>
  );
}

export const ChartRow = memo(function ChartRow({
  total,
  year,
}: {
  readonly total: PlantTotal;
  readonly year: number;
}) {
  const format = useFormat();
  const { isCramped } = useLayout();
  const plant = useCatalogue().get(total.plantId);
  // The longest bar leaves room for its figure beside it, unless figures go on a line of their own.
  const fullPercent = isCramped ? 100 : 66;
  const bars = [total.amount, total.previousAmount].map((amount) => ({
    percent: (fullPercent * amount) / total.fullScale,
    text: format.harvest(inHandyUnit(amount, total.measure)),
  }));
  const spoken = [
    format.plant(plant),
    ...bars.map(({ text }, yearsBack) => `${year - yearsBack}: ${text}`),
  ].join(', ');
  return (
    <View accessible role="img" aria-label={spoken} style={styles.row}>
      {!isCramped && <PlantPicture plant={plant} />}
      <View style={layout.fill}>
        <Text variant="strong">{format.plant(plant)}</Text>
        {bars.map(({ percent, text }, yearsBack) => (
          <View key={yearsBack} style={layout.wrap}>
            <Bar width={`${percent}%`} isPrevious={yearsBack > 0} />
            <Text variant={yearsBack ? 'caption' : 'label'} color={yearsBack ? 'muted' : 'text'}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { columnGap: 14, paddingTop: 18, paddingBottom: 4 },
  measure: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 8 },
  bar: { minWidth: 3, height: BAR_PX, borderRadius: 4, overflow: 'hidden' },
});
