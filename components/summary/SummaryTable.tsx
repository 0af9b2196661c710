import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useCatalogue } from '@/hooks/useGarden';
import { useLayout } from '@/hooks/useLayout';
import { inHandyUnit, type Measure, type PlantTotal } from '@/services/rules/summary';

function Line({
  name,
  figures,
  isHeading,
}: {
  readonly name: string;
  readonly figures: readonly string[];
  readonly isHeading?: boolean;
}) {
  const styles = useStyles();
  const variant = isHeading ? 'strong' : 'body';
  return (
    <View accessible role="row" style={[styles.line, isHeading && styles.heading]}>
      <Text
        role={isHeading ? 'columnheader' : 'rowheader'}
        variant={variant}
        style={useLayout().isCramped ? styles.nameAbove : styles.name}
      >
        {name}
      </Text>
      {figures.map((figure, column) => (
        <Text
          key={column}
          role={isHeading ? 'columnheader' : 'cell'}
          variant={variant}
          color={column ? 'muted' : 'text'}
          style={styles.figure}
        >
          {figure}
        </Text>
      ))}
    </View>
  );
}

export function TableHeading({ measure, year }: { readonly measure: Measure; readonly year: number }) {
  return (
    <Line
      isHeading
      name={useFormat().t(`summary.measure.${measure}`)}
      figures={[year, year - 1].map(String)}
    />
  );
}

export const TableRow = memo(function TableRow({
  total,
}: {
  readonly total: PlantTotal;
  readonly year: number;
}) {
  const format = useFormat();
  const figures = [total.amount, total.previousAmount].map((amount) =>
    format.harvest(inHandyUnit(amount, total.measure)),
  );
  return <Line name={format.plant(useCatalogue().get(total.plantId))} figures={figures} />;
});

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  heading: { paddingTop: 20, borderColor: colors.fieldLine },
  name: { flex: 1.3 },
  nameAbove: { width: '100%' },
  figure: { flex: 1, textAlign: 'right' },
}));
