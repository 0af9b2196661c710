import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADIUS, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Look {
  readonly ground?: ColorName;
  readonly ink: ColorName;
}

const LOOKS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  tonal: { ground: 'tint', ink: 'text' },
  danger: { ground: 'dangerTint', ink: 'onDangerTint' },
  plain: { ink: 'primary' },
} satisfies Record<string, Look>;

export interface ButtonProps extends TouchableProps {
  readonly look?: keyof typeof LOOKS;
  readonly icon?: IconName;
}

export function Button({ look = 'primary', icon, style, ...rest }: ButtonProps) {
  const colors = useColors();
  const enabled: Look = LOOKS[look];
  const { ground, ink }: Look = rest.disabled
    ? { ground: enabled.ground && 'line', ink: 'fieldLine' }
    : enabled;
  return (
    <Touchable
      style={[styles.button, ground ? { backgroundColor: colors[ground] } : styles.plain, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" color={ink} style={styles.text}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.panel,
  },
  plain: { paddingHorizontal: 12 },
  text: { textAlign: 'center' },
});
