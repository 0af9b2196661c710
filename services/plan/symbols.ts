import type { Advice } from './advice';
import { screenDistance, toScreen, type View } from '../canvas/camera';
import { createCrowd, type Spot } from '../canvas/crowding';
import { bridgeBetween, closestOnOutline } from '../geometry/footprint';
import { distance, midpoint, type Point } from '../geometry/point';
import { TOLERANCE_CM } from '../geometry/tolerance';
import type { PairingKind } from '../model/pairing';
import type { Planting } from '../model/planting';
import { footprintOf, sizeOf } from '../rules/footprint';
import { pairKeyOf, type Link } from '../rules/neighbours';

export const SYMBOL_PX = 22;

/** On a planting smaller than this, a symbol would leave nothing to tap. Those get a small mark on their frame. */
const MIN_PLANTING_PX = 24;
/** Like neighbours this near to each other share a symbol. */
const SHARING_PX = 64;
const MAX_SYMBOLS = 16;

export interface PlanSymbol extends Spot {
  readonly kind: PairingKind | 'warning';
  /** The plantings that a tap on it explains. */
  readonly plantings: readonly Planting[];
}

/** Where two plantings are nearest. Along parallel sides that is anywhere, so the middle is taken. */
function meetingPoint({ planting, other }: Link): Point {
  const [a, b] = [footprintOf(planting), footprintOf(other)];
  const { from, to } = bridgeBetween(a, b);
  const onB = closestOnOutline(b, a.center);
  const onA = closestOnOutline(a, onB);
  return distance(onA, onB) <= distance(from, to) + TOLERANCE_CM ? midpoint(onA, onB) : midpoint(from, to);
}

/** Where the symbols are, both to draw them and to tell which one was tapped. Bad news gets its room first. */
export function placeSymbols({ links, warnings }: Advice, view: View): PlanSymbol[] {
  const crowd = createCrowd(view.viewport, []);
  const symbols: (PlanSymbol & { topic: string })[] = [];
  const isLarge = (planting: Planting) =>
    Math.max(sizeOf(planting).width, sizeOf(planting).depth) * view.camera.pxPerCm >= MIN_PLANTING_PX;

  function place(kind: PlanSymbol['kind'], topic: string, plantings: Planting[], pointOf: () => Point) {
    if (symbols.length >= MAX_SYMBOLS || !plantings.every(isLarge)) return;
    const at = toScreen(view.camera, pointOf());
    if (symbols.some((other) => other.topic === topic && screenDistance(other.at, at) < SHARING_PX)) return;
    const spot = crowd.claim({ width: SYMBOL_PX, height: SYMBOL_PX }, [at]);
    if (spot) symbols.push({ ...spot, kind, topic, plantings });
  }
  function placeLinks(kind: PairingKind) {
    for (const link of links) {
      if (link.pairing.kind === kind)
        place(kind, pairKeyOf(link), [link.planting, link.other], () => meetingPoint(link));
    }
  }

  placeLinks('bad');
  for (const { planting } of warnings) {
    const footprint = footprintOf(planting);
    place('warning', planting.plantId, [planting], () =>
      closestOnOutline(footprint, { x: footprint.box.maxX, y: footprint.box.minY }),
    );
  }
  placeLinks('good');
  return symbols;
}
