import { PLAN_COLORS, type Ink } from './ink';
import { circlePath, segmentsPath } from './paths';
import type { Camera } from '../canvas/camera';
import { rotate } from '../geometry/angle';
import { add, scale, subtract, unit } from '../geometry/point';
import type { Segment } from '../geometry/segment';
import type { Guide } from '../placement/magnet';
import type { MovePreview } from '../plan/preview';

const END_TICK_PX = 4;

function withEndTicks(camera: Camera, { from, to }: Segment): Segment[] {
  const tick = scale(rotate(unit(subtract(to, from)), 90), END_TICK_PX / camera.pxPerCm);
  return [{ from, to }, ...[from, to].map((end) => ({ from: add(end, tick), to: subtract(end, tick) }))];
}

export function drawGuides({ magnets, offset }: MovePreview, camera: Camera): Ink[] {
  const guides = magnets.flatMap((magnet) => magnet.guidesAt(offset));
  const ofKind = (wanted: Guide['kind']) => guides.filter(({ kind }) => kind === wanted);
  const measures = (segments: readonly Segment[]) =>
    segmentsPath(
      camera,
      segments.flatMap((each) => withEndTicks(camera, each)),
    );
  const stroke = PLAN_COLORS.guide;
  return [
    { id: 'guide-wall', d: segmentsPath(camera, ofKind('wall')), stroke, strokeWidth: 3 },
    { id: 'guide-centre', d: segmentsPath(camera, ofKind('centre')), stroke, strokeWidth: 1.5, dash: '2 5' },
    { id: 'guide-gap', d: measures(ofKind('gap')), stroke, strokeWidth: 2.5 },
    {
      id: 'guide-touch',
      d: ofKind('touch')
        .map(({ to }) => circlePath(camera, to, 4))
        .join(''),
      fill: stroke,
    },
  ];
}
