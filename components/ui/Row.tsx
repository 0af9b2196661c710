import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text, useTextScale } from './Text';
import { layout, RADIUS, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'label'> {
  readonly title: string;
  readonly detail?: string;
  /** Marks the detail as a value that a press lets one change. */
  readonly isEditable?: boolean;
  readonly icon?: IconName;
  readonly color?: ColorName;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

/** One line of a list or a menu. Without `onPress` it is only read. */
export function Row({ title, detail, isEditable, icon, color, leading, trailing, style, ...rest }: RowProps) {
  // Very large text gets the full width, with the pictures on lines of their own.
  const isStacked = useTextScale() > 2.2;
  const row = [styles.row, isStacked && styles.stacked];
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <View style={isStacked ? styles.fullWidth : layout.fill}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {!!detail && (
          <Text
            variant="caption"
            color={isEditable ? 'primary' : 'muted'}
            style={isEditable && styles.editable}
          >
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!rest.onPress) return <View style={[row, style]}>{content}</View>;
  return (
    <Touchable
      label={detail ? `${title}, ${detail}` : title}
      style={[row, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 52,
    paddingVertical: 7,
    borderRadius: RADIUS.field,
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-start', rowGap: 2, paddingVertical: 14 },
  fullWidth: { width: '100%' },
  editable: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  disabled: { opacity: 0.4 },
});
