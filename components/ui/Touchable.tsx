import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: large enough for a thumb, labelled, and dimmed while held. */
export function Touchable({ label, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
