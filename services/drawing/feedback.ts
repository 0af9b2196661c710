import type { ScreenPoint, View } from '../canvas/camera';
import { unique } from '../collections';
import { clearOfFinger, drawGuides, placeDistances } from './guides';
import { PLAN_COLORS, type Ink } from './ink';
import { drawHatching, outlinesPath } from './marks';
import { polygonPath } from './paths';
import { boxCorners } from '../geometry/box';
import type { Format } from '../i18n/format';
import { sizeText } from '../plan/describe';
import type { Preview } from '../plan/preview';
import { totalCount } from '../rules/count';

export function drawFeedback(preview: Preview, view: View): Ink[] {
  const { line: stroke, veil } = PLAN_COLORS.selection;
  if (preview.kind === 'box') {
    return [
      {
        id: 'box',
        d: polygonPath(view.camera, boxCorners(preview.box)),
        fill: veil,
        stroke,
        strokeWidth: 1.5,
      },
      { id: 'caught', d: outlinesPath(preview.caught, view, 1), stroke, strokeWidth: 2 },
    ];
  }
  const overlapped = unique(preview.misfits.flatMap((misfit) => misfit.overlapped));
  return [
    ...drawHatching(overlapped, view),
    ...(preview.kind === 'move' ? drawGuides(preview, view.camera) : []),
  ];
}

/** The figures that a drag shows: distances, an angle, or a size with its count. */
export function readoutsFor(
  preview: Preview,
  finger: ScreenPoint,
  view: View,
  format: Format,
): { text: string; at: ScreenPoint }[] {
  switch (preview.kind) {
    case 'box':
      return [];
    case 'move':
      return placeDistances(preview.clearances, finger, view).map(({ cm, at }) => ({
        text: format.length(cm),
        at,
      }));
    case 'rotate':
      return [{ text: format.angle(preview.degrees), at: clearOfFinger(finger, view) }];
    case 'resize': {
      const plants = format.t('common.plants', { count: totalCount(preview.plantings) });
      return [
        { text: `${sizeText(format, preview.plantings)} · ${plants}`, at: clearOfFinger(finger, view) },
      ];
    }
  }
}
