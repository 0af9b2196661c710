import { StyleSheet, View } from 'react-native';

import { Pill, placedAt, useCanvasFontPx } from '@/components/canvas/Pill';
import { TOUCH_TARGET, useColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/contexts/format';
import { useShapeEditor } from '@/contexts/shapeEditor';
import { useLiveOutline, useShape, useShapeView, useSideMarks } from '@/hooks/useShape';
import { PLAN_COLORS } from '@/services/drawing/ink';
import { placeSideLabels } from '@/services/drawing/sideLabels';
import { selectSide } from '@/services/outline/shapeState';

export function SideLabels() {
  const { t, length } = useFormat();
  const colors = useColors();
  const editor = useShapeEditor();
  const corners = useLiveOutline(editor).vertices;
  const isClosed = useShape((state) => state.isClosed);
  const { edited } = useSideMarks();
  const labels = placeSideLabels({
    corners,
    isClosed,
    view: useShapeView(),
    fontPx: useCanvasFontPx('label'),
    textOf: length,
  });

  return labels.map(({ index, text, at, width }) => {
    const look = edited.includes(index)
      ? { ground: PLAN_COLORS.selection.badge }
      : { ground: colors.line, ink: colors.text };
    const place = placedAt({ at, width, height: TOUCH_TARGET });
    const pill = <Pill text={text} variant="label" {...look} />;
    // While corners are being tapped out, a label must not take the tap.
    return isClosed ? (
      <Touchable
        key={index}
        label={t('shape.side', { number: index + 1, length: text })}
        style={[place, styles.solid]}
        onPress={() => editor.run(selectSide(index))}
      >
        {pill}
      </Touchable>
    ) : (
      <View key={index} style={[place, styles.passive]}>
        {pill}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  // On Android, a touch goes through a view without a background, to the canvas's gesture under it.
  solid: { backgroundColor: 'rgba(128,128,128,0.004)' },
  passive: { pointerEvents: 'none' },
});
