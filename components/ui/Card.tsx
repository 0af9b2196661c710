import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { GUTTER, RADIUS, themedStyles } from './theme';

interface Props extends PropsWithChildren {
  readonly title?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Card({ title, style, children }: Props) {
  return (
    <View style={[useStyles().card, style]}>
      {title && (
        <Text variant="title" heading={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 12,
    padding: GUTTER,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
