import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface Props {
  readonly icon?: IconName;
  readonly title: string;
  readonly heading?: 1 | 2;
  readonly message: string;
  readonly action?: ButtonProps;
}

export function EmptyState({ icon, title, heading = 2, message, action }: Props) {
  // In a low window the picture would push the action off the screen.
  const hasRoom = useLayout().height >= 700;
  return (
    <View style={[styles.empty, hasRoom && styles.roomy]}>
      {hasRoom && <Illustration icon={icon} />}
      <Text variant="title" heading={heading} style={styles.text}>
        {title}
      </Text>
      <Text color="muted" style={styles.text}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  roomy: { paddingVertical: 20 },
  text: { width: '100%', maxWidth: 340, textAlign: 'center', flexShrink: 0 },
  action: { marginTop: 8 },
});
