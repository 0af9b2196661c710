import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, themedStyles } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useSampled } from '@/hooks/useSampled';
import type { Canvas, CanvasState } from '@/services/canvas/canvas';
import { scaleBarCm } from '@/services/drawing/bed';

const zoomOf = ({ camera }: CanvasState<unknown>) => camera.pxPerCm;

const isAtRest = (_: unknown, { gesture }: CanvasState<unknown>) => gesture.name === 'idle';

export function ScaleBar({ canvas }: { readonly canvas: Canvas<unknown> }) {
  const { length, units } = useFormat();
  const styles = useStyles();
  const pxPerCm = useSampled(canvas.store, zoomOf, isAtRest);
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
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  bar: { height: 7, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.muted },
}));
