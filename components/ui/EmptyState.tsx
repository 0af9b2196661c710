import { StyleSheet, View } from 'react-native';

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
  return (
    <View style={styles.empty}>
      <Illustration icon={icon} />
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
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingVertical: 20 },
  text: { width: '100%', maxWidth: 340, textAlign: 'center', flexShrink: 0 },
  action: { marginTop: 12 },
});
