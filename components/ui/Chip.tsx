import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADIUS, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  /** What is shown, where that is shorter than the label. */
  readonly text?: string;
  readonly icon?: IconName;
  readonly leading?: ReactNode;
  readonly isOn?: boolean;
}

export function Chip({ text, icon, leading, isOn, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.target, style]} {...rest}>
      <View style={[styles.chip, isOn && styles.on]}>
        {leading}
        {icon && <Icon name={icon} size={18} />}
        {text !== '' && <Text variant="label">{text ?? rest.label}</Text>}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { flexShrink: 1, maxWidth: '100%', paddingVertical: 4, borderRadius: RADIUS.field },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  on: { backgroundColor: colors.tint, borderColor: colors.primary },
}));
