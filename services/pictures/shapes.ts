import { rotate } from '../geometry/angle';
import { add, ORIGIN, scale, type Point } from '../geometry/point';

type Step =
  | readonly [to: Point]
  | readonly [control: Point, to: Point]
  | readonly [firstControl: Point, secondControl: Point, to: Point];

/**
 * A part of a plant whose centre is the origin and whose radius is one. Parts are drawn pointing up, and then
 * turned. Outlines all run clockwise, because opposite windings would cut holes where they overlap.
 */
export type Shape =
  | { readonly kind: 'disc'; readonly center: Point; readonly radius: number }
  | { readonly kind: 'trace'; readonly start: Point; readonly steps: readonly Step[] };

/** The point that is `out` above the centre and `aside` to its right. */
export const at = (out: number, aside = 0): Point => ({ x: aside, y: -out });

export const polar = (out: number, degrees: number): Point => rotate(at(out), degrees);

const trace = (start: Point, ...steps: Step[]): Shape => ({ kind: 'trace', start, steps });

export const disc = (radius: number, center = ORIGIN): Shape => ({ kind: 'disc', center, radius });

export const line = (start: Point, ...rest: Point[]): Shape => trace(start, ...rest.map((to): Step => [to]));

export const curve = (start: Point, ...bends: [control: Point, to: Point][]): Shape => trace(start, ...bends);

export const rib = (base: number, tip: number): Shape => line(at(base), at(tip));

/** Two side veins or leaflets that leave a rib at one spot. */
export const fork = (base: number, rise: number, spread: number): Shape =>
  line(at(base + rise, -spread), at(base), at(base + rise, spread));

/** Pointed at both ends. `bend` sweeps the tip to the right. */
export function blade(base: number, tip: number, width: number, bend = 0): Shape {
  const middle = (base + tip) / 2;
  return trace(
    at(base),
    [at(middle, -width - bend / 2), at(tip, bend)],
    [at(middle, width - bend / 2), at(base)],
  );
}

function mirroredLeaf(base: number, tip: number, lower: Point, upper: Point): Shape {
  const mirror = ({ x, y }: Point): Point => ({ x: -x, y });
  return trace(at(base), [mirror(lower), mirror(upper), at(tip)], [upper, lower, at(base)]);
}

/** Round at the base, with a pointed tip. */
export const pointedLeaf = (base: number, tip: number, width: number): Shape =>
  mirroredLeaf(
    base,
    tip,
    at(base + (tip - base) * 0.1, width * 0.75),
    at(base + (tip - base) * 0.72, width * 0.58),
  );

/** Narrow at the base, with a round tip. */
export const roundLeaf = (base: number, tip: number, width: number): Shape =>
  mirroredLeaf(base, tip, at(base + (tip - base) * 0.42, width * 0.7), at(tip, width * 0.63));

/** Five lobes, as on a squash. */
export function lobedLeaf(base: number, tip: number, width: number): Shape {
  const spot = (along: number, across: number): Point => at(base + (tip - base) * along, width * across);
  return trace(
    spot(0.1, 0),
    [spot(-0.14, -0.24), spot(0.16, -0.46)],
    [spot(0.3, -0.44), spot(0.36, -0.37)],
    [spot(0.5, -0.52), spot(0.72, -0.48)],
    [spot(0.78, -0.34), spot(0.72, -0.2)],
    [spot(0.92, -0.17), spot(1, 0)],
    [spot(0.92, 0.17), spot(0.72, 0.2)],
    [spot(0.78, 0.34), spot(0.72, 0.48)],
    [spot(0.5, 0.52), spot(0.36, 0.37)],
    [spot(0.3, 0.44), spot(0.16, 0.46)],
    [spot(-0.14, 0.24), spot(0.1, 0)],
  );
}

/** A fan from the centre with a wavy rim, as on a lettuce. */
export function ruffledLeaf(tip: number, spanDeg: number): Shape {
  const spot = (along: number, across: number): Point => polar(tip * along, spanDeg * across);
  return trace(
    ORIGIN,
    [spot(0.62, -0.5)],
    [spot(0.9, -0.52), spot(0.91, -0.3)],
    [spot(1.02, -0.23), spot(0.97, -0.11)],
    [spot(1.05, 0), spot(0.97, 0.11)],
    [spot(1.02, 0.23), spot(0.91, 0.3)],
    [spot(0.9, 0.52), spot(0.62, 0.5)],
    [ORIGIN],
  );
}

/** One command a lobe, from notches at the radius `notch` out to the unit circle. */
export function scallop(lobes: number, notch: number): Shape {
  const span = 360 / lobes;
  const inset = span / 8;
  // A cubic's midpoint lies a quarter of the way from its controls' midpoint to its ends' midpoint.
  const control = (1 + polar(notch, span / 2).y / 4) / -polar(0.75, span / 2 - inset).y;
  const lobe = (from: number): Step => [
    polar(control, from + inset),
    polar(control, from + span - inset),
    polar(notch, from + span),
  ];
  return trace(at(notch), ...Array.from({ length: lobes }, (_, index) => lobe(index * span)));
}

function transformed(shape: Shape, degrees: number, size: number, offset: Point): Shape {
  const move = (point: Point): Point => add(rotate(scale(point, size), degrees), offset);
  if (shape.kind === 'disc') return disc(shape.radius * size, move(shape.center));
  const moveStep = ([first, second, third]: Step): Step => {
    if (!second) return [move(first)];
    return third ? [move(first), move(second), move(third)] : [move(first), move(second)];
  };
  return trace(move(shape.start), ...shape.steps.map(moveStep));
}

export const turned = (degrees: number, ...shapes: Shape[]): Shape[] =>
  shapes.map((shape) => transformed(shape, degrees, 1, ORIGIN));

/** The shape growing from `root` instead of from the centre. */
export const branching = (root: Point, degrees: number, shape: Shape): Shape =>
  transformed(shape, degrees, 1, root);

/** The shape on both sides of a stem. */
export const opposite = (out: number, degrees: number, shape: Shape): Shape[] => [
  branching(at(out), -degrees, shape),
  branching(at(out), degrees, shape),
];

/** Copies around the centre. They differ a little in size and angle, since a perfect ring looks stamped out. */
export const ring = (count: number, startDeg: number, ...shapes: Shape[]): Shape[] =>
  Array.from({ length: count }, (_, index) => {
    const degrees = startDeg + (360 / count) * (index + 0.035 * Math.sin(index * 2.4));
    const size = 1 - 0.06 * Math.abs(Math.sin(index * 1.9));
    return shapes.map((shape) => transformed(shape, degrees, size, ORIGIN));
  }).flat();
