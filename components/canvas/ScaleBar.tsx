import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { RADIUS, themedStyles } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import type { Canvas } from '@/services/canvas/canvas';
import { scaleBarCm } from '@/services/drawing/bed';

export function ScaleBar({ canvas }: { readonly canvas: Canvas<unknown> }) {
  const { length, units } = useFormat();
  const styles = useStyles();
  const pxPerCm = useStore(canvas.store, ({ camera }) => camera.pxPerCm);
  const cm = scaleBarCm(pxPerCm, units);
  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.bar, { width: cm * pxPerCm }]} />
      <Text variant="caption" color="muted" numberOfLines={1}>
        {length(cm)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  bar: { height: 7, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.muted },
}));
