import { flat, lines, type Layer } from './layers';
import { accent, blend, inner, lighter, outer } from './paint';
import { at, blade, curve, line, polar, rib, ring, scallop, turned } from './shapes';
import type { GrowthForm } from '../model/plant';

const leaves = lighter(blend(outer, inner, 0.2), 0.04);

/** A short line with round caps is a dot in two commands, where a disc takes three. */
const heart = (diameter: number): Layer => lines(accent, diameter, [rib(-0.02, 0.02)]);

/** An outline and a heart, for plants too small to show single leaves. */
export const SIMPLE_MARKS: Record<GrowthForm, readonly Layer[]> = {
  fruiting: [flat(leaves, [scallop(4, 0.7)]), lines(accent, 0.46, ring(2, 45, rib(0.38, 0.42)))],
  rosette: [flat(leaves, [scallop(5, 0.78)]), heart(0.8)],
  head: [flat(leaves, [scallop(5, 0.86)]), heart(0.95)],
  ribbed: [flat(leaves, [scallop(5, 0.5)]), heart(0.55)],
  feathery: [flat(leaves, [scallop(5, 0.05)]), heart(0.52)],
  blades: [
    lines(
      leaves,
      0.24,
      [0, 60, 120].flatMap((degrees) => turned(degrees, rib(-0.88, 0.88))),
    ),
    heart(0.62),
  ],
  pairs: [flat(leaves, [scallop(4, 0.45)]), heart(0.55)],
  sprigs: [flat(leaves, [scallop(5, 0.35)]), heart(0.45)],
  trefoil: [flat(leaves, [scallop(3, 0.35)]), heart(0.6)],
  broad: [flat(leaves, [scallop(5, 0.65)]), heart(0.6)],
  bloom: [flat(inner, [scallop(5, 0.5)]), heart(0.6)],
  pods: [flat(leaves, [scallop(5, 0.7)]), lines(accent, 0.3, [line(at(-0.36, -0.24), at(0.36, 0.24))])],
};

const TINY_MOUND = [lines(leaves, 1.85, [rib(-0.07, 0.07)]), heart(0.75)];
const TINY_FLOWER = [lines(inner, 1.7, [rib(-0.07, 0.07)]), heart(0.7)];
const TINY_LEAF = [flat(leaves, turned(45, blade(-1.08, 1.08, 1.5))), heart(0.62)];
const TINY_TUFT = [
  lines(leaves, 0.5, [
    curve(polar(0.8, 20), [polar(0.2, 260), polar(0.8, 140)], [polar(0.2, 20), polar(0.8, 260)]),
  ]),
  heart(0.62),
];

/** Four or five commands in all, because a large bed shows thousands of these at once. */
export const TINY_MARKS: Record<GrowthForm, readonly Layer[]> = {
  fruiting: TINY_MOUND,
  rosette: TINY_MOUND,
  head: TINY_MOUND,
  ribbed: TINY_LEAF,
  feathery: TINY_TUFT,
  blades: TINY_TUFT,
  pairs: TINY_LEAF,
  sprigs: TINY_TUFT,
  trefoil: TINY_MOUND,
  broad: TINY_MOUND,
  bloom: TINY_FLOWER,
  pods: TINY_LEAF,
};
