import { drawAdvice } from './frames';
import { PLAN_COLORS, type Ink } from './ink';
import { drawDashed, drawHatching, drawSelection } from './marks';
import type { View } from '../canvas/camera';
import type { Scene } from '../plan/scene';
import type { PlanSymbol } from '../plan/symbols';

export function drawMarks(
  { plantings, selected, hatched, proposed, advice, day }: Scene,
  symbols: readonly PlanSymbol[],
  view: View,
): Ink[] {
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
    ...drawAdvice(advice, symbols, view),
  ];
}
