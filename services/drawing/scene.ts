import { PLAN_COLORS, type Ink } from './ink';
import { drawDashed, drawHatching, drawSelection } from './marks';
import type { View } from '../canvas/camera';
import type { Day } from '../measures/day';
import type { Planting } from '../model/planting';

/** What a plan shows, apart from the bed itself. */
export interface Scene {
  readonly plantings: readonly Planting[];
  readonly selected: readonly Planting[];
  readonly hatched: readonly Planting[];
  /** The copies that Repeat would add. */
  readonly proposed: readonly Planting[];
  /** What starts after this day is drawn as planned. */
  readonly day: Day;
}

export function drawMarks({ plantings, selected, hatched, proposed, day }: Scene, view: View): Ink[] {
  return [
    drawDashed(
      'planned',
      plantings.filter(({ plantedOn }) => plantedOn > day),
      view,
      PLAN_COLORS.planned,
    ),
    drawDashed('proposed', proposed, view, PLAN_COLORS.selection.line),
    ...drawHatching(hatched, view),
    ...drawSelection(selected, view),
  ];
}
