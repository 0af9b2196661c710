import { unique } from '../collections';
import { PLAN_COLORS, type Ink } from './ink';
import { innerOutlines, perPlanting } from './outlines';
import { circlePath, linePath } from './paths';
import type { View } from '../canvas/camera';
import { closestOnOutline } from '../geometry/footprint';
import { add, scale, subtract, unit, type Point } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import type { PairingKind } from '../model/pairing';
import type { Planting } from '../model/planting';
import type { Advice } from '../plan/advice';
import type { PlanSymbol } from '../plan/symbols';
import { footprintOf, sizeOf } from '../rules/footprint';
import { framesOf } from '../rules/neighbours';

type Kind = PlanSymbol['kind'];

/** Strokes within the unit circle. */
// prettier-ignore
const GLYPHS: Record<Kind, Point[][]> = {
  good: [[{ x: -0.5, y: 0 }, { x: -0.15, y: 0.4 }, { x: 0.5, y: -0.35 }]],
  bad: [[{ x: -0.4, y: -0.4 }, { x: 0.4, y: 0.4 }], [{ x: 0.4, y: -0.4 }, { x: -0.4, y: 0.4 }]],
  warning: [[{ x: 0, y: -0.55 }, { x: 0, y: 0.05 }], [{ x: 0, y: 0.5 }, { x: 0, y: 0.55 }]],
};

/** Just inside the frame: at the top right, or for a warning at the top left. */
function markOn(planting: Planting, kind: Kind, { camera }: View) {
  const footprint = footprintOf(planting);
  const { width, depth } = sizeOf(planting);
  const radiusPx = clamp(0.22 * Math.min(width, depth) * camera.pxPerCm, 2.5, 6.5);
  const radius = radiusPx / camera.pxPerCm;
  const rim = closestOnOutline(footprint, {
    x: footprint.box[kind === 'warning' ? 'minX' : 'maxX'],
    y: footprint.box.minY,
  });
  return { radius, radiusPx, center: add(rim, scale(unit(subtract(footprint.center, rim)), radius / 2)) };
}

const smallMark = (kind: Kind) => ({
  discs: perPlanting((planting, view) => {
    const { center, radiusPx } = markOn(planting, kind, view);
    return circlePath(view.camera, center, radiusPx);
  }),
  glyphs: perPlanting((planting, view) => {
    const { center, radius } = markOn(planting, kind, view);
    return GLYPHS[kind]
      .map((stroke) =>
        linePath(
          view.camera,
          stroke.map((point) => add(center, scale(point, radius))),
        ),
      )
      .join('');
  }),
});

const SMALL_MARKS = { good: smallMark('good'), bad: smallMark('bad'), warning: smallMark('warning') };

/** Marks the plantings that have no full symbol of their own, so that nothing relies on colour alone. */
function drawSmallMarks(
  kind: Kind,
  plantings: readonly Planting[],
  symbols: readonly PlanSymbol[],
  view: View,
): Ink[] {
  const served = new Set(symbols.flatMap((symbol) => (symbol.kind === kind ? symbol.plantings : [])));
  const rest = plantings.filter((planting) => !served.has(planting));
  const stroke = kind === 'warning' ? PLAN_COLORS.warning.onBadge : PLAN_COLORS.onBadge;
  return [
    { id: `mark-${kind}`, d: SMALL_MARKS[kind].discs(rest, view), fill: PLAN_COLORS[kind].badge },
    {
      id: `glyph-${kind}`,
      d: SMALL_MARKS[kind].glyphs(rest, view),
      stroke,
      strokeWidth: clamp(1.4 * view.camera.pxPerCm, 0.8, 1.7),
    },
  ];
}

export const drawFrames = (
  frames: ReadonlyMap<Planting, PairingKind>,
  symbols: readonly PlanSymbol[],
  view: View,
): Ink[] =>
  (['good', 'bad'] as const).flatMap((kind) => {
    const framed = [...frames.keys()].filter((planting) => frames.get(planting) === kind);
    const strokeWidth = clamp(2 * view.camera.pxPerCm, 1, 2.2);
    return [
      { id: `frame-${kind}`, d: innerOutlines(framed, view), stroke: PLAN_COLORS[kind].line, strokeWidth },
      ...drawSmallMarks(kind, framed, symbols, view),
    ];
  });

export const drawAdvice = (
  { links, warnings }: Advice,
  symbols: readonly PlanSymbol[],
  view: View,
): Ink[] => [
  ...drawFrames(framesOf(links), symbols, view),
  ...drawSmallMarks('warning', unique(warnings.map(({ planting }) => planting)), symbols, view),
];
