import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

export const ListHeading = memo(function ListHeading({ text }: { readonly text: string }) {
  return (
    <Text variant="label" color="muted" heading={2} style={styles.heading}>
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({ heading: { paddingTop: 14, paddingBottom: 4 } });
