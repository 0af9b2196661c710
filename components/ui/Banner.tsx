import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADIUS, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';

const TONES = {
  danger: { ground: 'dangerTint', ink: 'onDangerTint', icon: 'alert-circle-outline' },
  warning: { ground: 'warningTint', ink: 'text', icon: 'alert-outline' },
  info: { ground: 'tint', ink: 'text', icon: 'information-outline' },
} satisfies Record<string, { ground: ColorName; ink: ColorName; icon: IconName }>;

interface Props {
  readonly tone: keyof typeof TONES;
  readonly text: string;
  readonly action?: { readonly label: string; onPress(): void };
}

/** A notice that stays for as long as its cause does, with the way to mend it. */
export function Banner({ tone, text, action }: Props) {
  const { ground, ink, icon } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[ground] }]}>
      <View style={styles.message}>
        <Icon name={icon} size={20} color={ink} />
        <Text variant="caption" color={ink} role={tone === 'info' ? undefined : 'alert'}>
          {text}
        </Text>
      </View>
      {action && (
        <Touchable style={styles.action} {...action}>
          <Text variant="label" color={ink}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', borderRadius: RADIUS.field },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  action: { maxWidth: '100%', paddingHorizontal: 12, borderRadius: RADIUS.field },
});
