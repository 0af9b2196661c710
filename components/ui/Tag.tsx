import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADIUS, useColors, type ColorName } from './theme';

interface Props {
  readonly icon: IconName;
  readonly text: string;
  readonly ground?: ColorName;
}

export function Tag({ icon, text, ground = 'tint' }: Props) {
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[ground] }]}>
      <Icon name={icon} size={18} />
      <Text variant="label">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
  },
});
