import { memo } from 'react';
import { View as NativeView } from 'react-native';

import { placedAt } from '@/components/canvas/Pill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/contexts/format';
import { toScreen, type View } from '@/services/canvas/camera';
import { timberPx } from '@/services/drawing/bed';
import { boxAround, boxCenter, boxHeight, boxWidth } from '@/services/geometry/box';
import type { Polygon } from '@/services/geometry/polygon';

const ROOM = { width: 200, height: 26 };

export const BedMeasures = memo(function BedMeasures({
  outline,
  view,
}: {
  readonly outline: Polygon;
  readonly view: View;
}) {
  const { length } = useFormat();
  const box = boxAround(outline);
  const corner = toScreen(view.camera, { x: box.minX, y: box.minY });
  const middle = toScreen(view.camera, boxCenter(box));
  const gap = timberPx(view) + ROOM.height / 2;
  const measures = [
    { cm: boxWidth(box), at: { left: middle.left, top: corner.top - gap }, rotate: '0deg' },
    { cm: boxHeight(box), at: { left: corner.left - gap, top: middle.top }, rotate: '-90deg' },
  ];
  return measures.map(({ cm, at, rotate }) => (
    <NativeView key={rotate} style={[placedAt({ at, ...ROOM }), { transform: [{ rotate }] }]}>
      <Text variant="caption" color="muted">
        {length(cm)}
      </Text>
    </NativeView>
  ));
});
