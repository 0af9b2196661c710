import { View } from 'react-native';

import { Chip } from './Chip';
import { Text } from './Text';
import { layout } from './theme';

export interface ChoiceProps<Value> {
  readonly label: string;
  readonly hidesLabel?: boolean;
  /** Lays the options out as a grid, in cells of at least this width. */
  readonly cellPx?: number;
  readonly options: readonly Value[];
  readonly value: Value | undefined;
  textOf(option: Value): string;
  onChange(option: Value): void;
}

/** One of a few options, all in sight. */
export function Choice<Value extends string | number>({
  label,
  hidesLabel,
  cellPx,
  options,
  value,
  textOf,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View>
      {!hidesLabel && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={[layout.wrap, !!cellPx && { columnGap: 2 }]}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === value}
            isOn={option === value}
            style={!!cellPx && { minWidth: cellPx }}
            label={textOf(option)}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
