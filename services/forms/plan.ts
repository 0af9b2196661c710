import * as z from 'zod';

import { numberField, orBlank } from './fields';
import { lengthField } from './length';
import { boxAround, boxHeight, boxWidth } from '../geometry/box';
import type { Point } from '../geometry/point';
import type { Polygon } from '../geometry/polygon';
import type { Format } from '../i18n/format';
import { MAX_COPIES, MAX_SIDE_CM } from '../model/limits';
import type { Planting } from '../model/planting';
import type { Size } from '../rules/footprint';

export function areaSizeForm(format: Format, areas: readonly Planting[], original: Size) {
  const min = Math.max(...areas.map(({ spacing }) => spacing.inRow));
  const side = (name: keyof Size) => lengthField(format, { min, max: MAX_SIDE_CM, original: original[name] });
  return z.object({ width: side('width'), depth: side('depth') });
}

export function positionForm(format: Format, outline: Polygon, original: Point) {
  const bed = boxAround(outline);
  return z.object({
    x: lengthField(format, { min: 0, max: boxWidth(bed), original: original.x }),
    y: lengthField(format, { min: 0, max: boxHeight(bed), original: original.y }),
  });
}

export function repeatForm(format: Format, gapCm: number, groupSize: number) {
  const max = Math.floor(MAX_COPIES / groupSize);
  const range = format.t('common.invalid.range', { min: 1, max });
  return z.object({
    gapCm: lengthField(format, { min: 0, max: MAX_SIDE_CM, original: gapCm }),
    count: orBlank(numberField(format, 0).refine((count) => count >= 1 && count <= max, range)),
  });
}
