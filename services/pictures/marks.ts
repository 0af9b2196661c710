import type { GrowthForm } from '../model/plant';
import { flat, lines, type Layer } from './layers';
import { accent, blend, inner, outer, type Paint } from './paint';
import { at, line, rib, ring, scallop, star, turned } from './shapes';

const leaves = blend(outer, inner, 0.45);

/** A short line with round caps is a dot in two commands, where a disc takes three. */
const heart = (diameter: number): Layer => lines(accent, diameter, [rib(-0.02, 0.02)]);

/** An outline and a heart, for plants too small to show single leaves. */
export const SIMPLE_MARKS: Record<GrowthForm, readonly Layer[]> = {
  fruiting: [flat(leaves, [scallop(4, 0.7)]), lines(accent, 0.46, ring(2, 45, rib(0.38, 0.42)))],
  rosette: [flat(leaves, [scallop(5, 0.78)]), heart(0.8)],
  head: [flat(leaves, [scallop(5, 0.86)]), heart(0.95)],
  ribbed: [flat(leaves, [scallop(5, 0.4)]), heart(0.55)],
  feathery: [flat(leaves, [star(5, 0.05)]), heart(0.52)],
  blades: [
    lines(
      leaves,
      0.24,
      [0, 60, 120].flatMap((degrees) => turned(degrees, rib(-0.88, 0.88))),
    ),
    heart(0.62),
  ],
  pairs: [flat(leaves, [scallop(4, 0.45)]), heart(0.55)],
  sprigs: [flat(leaves, [scallop(5, 0.1)]), heart(0.45)],
  trefoil: [flat(leaves, [scallop(3, 0.35)]), heart(0.6)],
  broad: [flat(leaves, [scallop(5, 0.6)]), heart(0.6)],
  bloom: [flat(inner, [scallop(5, 0.5)]), heart(0.6)],
  pods: [flat(leaves, [scallop(5, 0.55)]), lines(accent, 0.3, [line(at(-0.36, -0.24), at(0.36, 0.24))])],
};

const speck = (paint: Paint): readonly Layer[] => [lines(paint, 1.6, [rib(-0.2, 0.2)]), heart(0.7)];

const LEAFY_SPECK = speck(leaves);
const FLOWERY_SPECK = speck(inner);

/** Four commands in all, because a large bed shows thousands of these at once. */
export const tinyMark = (form: GrowthForm): readonly Layer[] =>
  form === 'bloom' ? FLOWERY_SPECK : LEAFY_SPECK;
