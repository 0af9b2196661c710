import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/canvas/Badge';
import { placedAt } from '@/components/canvas/Pill';
import { toScreen, type Camera } from '@/services/canvas/camera';
import type { Spot } from '@/services/canvas/crowding';
import { PLAN_COLORS } from '@/services/drawing/ink';
import { degreesOf } from '@/services/geometry/angle';
import { distance, midpoint, subtract, type Point } from '@/services/geometry/point';
import { HANDLE_PX, type Handle } from '@/services/plan/handles';

export const handleSpot = ({ kind, at }: Handle, camera: Camera): Spot => ({
  at: toScreen(camera, at),
  width: HANDLE_PX[kind],
  height: HANDLE_PX[kind],
});

function Stem({ from, to, camera }: { readonly from: Point; readonly to: Point; readonly camera: Camera }) {
  const line = {
    at: toScreen(camera, midpoint(from, to)),
    width: distance(from, to) * camera.pxPerCm,
    height: 1.5,
  };
  return (
    <View
      style={[
        placedAt(line),
        styles.stem,
        { transform: [{ rotate: `${degreesOf(subtract(to, from))}deg` }] },
      ]}
    />
  );
}

export function Handles({
  handles,
  camera,
}: {
  readonly handles: readonly Handle[];
  readonly camera: Camera;
}) {
  return handles.map((handle, index) => {
    const place = placedAt(handleSpot(handle, camera));
    return handle.kind === 'resize' ? (
      <View
        key={index}
        testID={`resize-handle ${handle.side.x} ${handle.side.y}`}
        style={[place, styles.resize]}
      />
    ) : (
      <Fragment key={index}>
        <Stem from={handle.stemFrom} to={handle.at} camera={camera} />
        <View testID="rotate-handle" style={place}>
          <Badge kind="rotate" size={HANDLE_PX.rotate} />
        </View>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  stem: { backgroundColor: PLAN_COLORS.selection.line },
  resize: {
    borderRadius: HANDLE_PX.resize,
    borderWidth: 2.5,
    borderColor: PLAN_COLORS.selection.badge,
    backgroundColor: PLAN_COLORS.onBadge,
  },
});
