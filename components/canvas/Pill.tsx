import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, useTextScale, type TextVariant } from '@/components/ui/Text';
import { RADIUS, TYPE } from '@/components/ui/theme';
import type { Spot } from '@/services/canvas/crowding';
import { PLAN_COLORS } from '@/services/drawing/ink';

/** The style that centres a view of a spot's size on it. */
export const placedAt = ({ at, width, height }: Spot) =>
  ({
    position: 'absolute',
    left: at.left - width / 2,
    top: at.top - height / 2,
    width,
    height,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;

/** The size at which text shows on a canvas, for laying labels out. */
export const useCanvasFontPx = (variant: TextVariant): number => TYPE[variant].fontSize * useTextScale();

interface Props {
  readonly text: string;
  readonly variant: TextVariant;
  readonly ground: string;
  readonly ink?: string;
  readonly testID?: string;
}

/** A label over a canvas. It is real text, since SVG text ignores the system's text size. */
export const Pill = memo(function Pill({ text, variant, ground, ink = PLAN_COLORS.onBadge, testID }: Props) {
  return (
    <View testID={testID} style={styles.room}>
      <Text
        variant={variant}
        numberOfLines={1}
        style={[styles.pill, { backgroundColor: ground, color: ink }]}
      >
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  // A label's width is only estimated, so it is given room to be wider.
  room: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: -40, pointerEvents: 'none' },
  pill: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADIUS.field, overflow: 'hidden' },
});
