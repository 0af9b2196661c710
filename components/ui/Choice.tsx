import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { Text, useTextScale } from './Text';
import { layout } from './theme';

export interface ChoiceProps<Value> {
  readonly label: string;
  readonly hidesLabel?: boolean;
  /** Lays the options out as a grid, with this many columns at the usual text size. */
  readonly columns?: number;
  readonly options: readonly Value[];
  readonly value: Value | undefined;
  textOf(option: Value): string;
  onChange(option: Value): void;
}

/** One of a few options, all in sight. */
export function Choice<Value extends string | number>({
  label,
  hidesLabel,
  columns,
  options,
  value,
  textOf,
  onChange,
}: ChoiceProps<Value>) {
  const growth = Math.max(1, useTextScale() / 1.2);
  const cell = !!columns && [
    styles.cell,
    { width: `${99.9 / Math.max(1, Math.floor(columns / growth))}%` } as const,
  ];
  return (
    <View>
      {!hidesLabel && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={[layout.wrap, !!columns && styles.grid]}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === value}
            isOn={option === value}
            style={cell}
            label={textOf(option)}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: 0, marginHorizontal: -3 },
  cell: { paddingHorizontal: 3 },
});
