import { edged, flat, lines, type Layer } from './layers';
import { accent, blend, darker, inner, lighter, outer, white } from './paint';
import {
  at,
  blade,
  branching,
  curve,
  disc,
  fork,
  lobedLeaf,
  opposite,
  pointedLeaf,
  polar,
  rib,
  ring,
  roundLeaf,
  ruffledLeaf,
  turned,
  type Shape,
} from './shapes';
import { add } from '../geometry/point';
import type { GrowthForm } from '../model/plant';

const FRUITS = [
  { center: polar(0.46, -18), radius: 0.16 },
  { center: polar(0.45, 56), radius: 0.13 },
  { center: polar(0.62, 122), radius: 0.15 },
  { center: polar(0.42, 196), radius: 0.16 },
  { center: polar(0.62, 268), radius: 0.14 },
];

const COMPOUND_LEAF = [pointedLeaf(0.48, 1, 0.34), ...opposite(0.48, 52, pointedLeaf(0, 0.46, 0.28))];

const FROND = [
  curve(at(0.1), [at(0.55, -0.08), at(0.96, 0.08)]),
  branching(at(0.42, -0.025), 2, fork(0, 0.18, 0.16)),
  branching(at(0.6, -0.012), 8, fork(0, 0.15, 0.14)),
  branching(at(0.77, 0.02), 14, fork(0, 0.11, 0.1)),
];

const FRONDS = [0, 50, 104, 153, 207, 257, 309].map((degrees) => turned(degrees, ...FROND));

const SPRIG_LEAF = blade(0, 0.25, 0.14);

const TREFOIL_LEAFLET = roundLeaf(0, 0.44, 0.38);

const POD = curve(at(0.24, -0.06), [at(0.56, -0.04), at(0.78, 0.24)]);
const SEEDS = [at(0.39, -0.034), at(0.535, 0.025), at(0.665, 0.116)].map((center) => disc(0.04, center));
const onEachPod = (...shapes: Shape[]): Shape[] =>
  [0, 105, 140, 245].flatMap((degrees) => turned(degrees, ...shapes));

/** The full pictures, each from the ground up. */
export const FORMS: Record<GrowthForm, readonly Layer[]> = {
  fruiting: [
    edged(outer, ring(6, 0, ...COMPOUND_LEAF)),
    flat(darker(outer, 0.12), [disc(0.52)]),
    edged(inner, ring(5, 18, pointedLeaf(0.04, 0.7, 0.36))),
    lines(darker(outer, 0.08), 0.028, ring(5, 18, rib(0, 0.52))),
    edged(
      accent,
      FRUITS.map(({ center, radius }) => disc(radius, center)),
    ),
    flat(
      lighter(accent, 0.55),
      FRUITS.map(({ center, radius }) => disc(radius / 4, add(center, polar(radius / 2, -40)))),
    ),
  ],
  rosette: [
    edged(outer, ring(3, 60, ruffledLeaf(1, 76))),
    edged(blend(outer, inner, 0.18), ring(3, 0, ruffledLeaf(0.98, 72))),
    edged(blend(outer, inner, 0.75), ring(3, 88, ruffledLeaf(0.73, 80))),
    edged(inner, ring(3, 28, ruffledLeaf(0.68, 78))),
    edged(blend(inner, accent, 0.65), ring(3, 64, ruffledLeaf(0.45, 112))),
    edged(accent, ring(3, 4, roundLeaf(0, 0.28, 0.3))),
  ],
  head: [
    edged(outer, ring(3, 60, roundLeaf(0, 0.99, 1))),
    edged(blend(outer, inner, 0.18), ring(3, 0, roundLeaf(0, 0.99, 1))),
    lines(
      lighter(outer, 0.5),
      0.022,
      [0, 60].flatMap((degrees) => ring(3, degrees, rib(0.5, 0.9), fork(0.68, 0.12, 0.15))),
    ),
    edged(blend(outer, inner, 0.8), ring(2, 30, roundLeaf(0, 0.68, 0.94))),
    edged(inner, ring(2, 120, roundLeaf(0, 0.64, 0.88))),
    edged(accent, [disc(0.41)]),
    lines(darker(accent, 0.2), 0.025, [
      curve(polar(0.41, -70), [polar(0.42, 30), polar(0.41, 140)]),
      curve(at(0.17, 0.04), [at(0.04, -0.26), polar(0.41, 200)]),
      curve(at(-0.04, -0.13), [at(-0.06, 0.1), polar(0.41, 160)]),
    ]),
  ],
  ribbed: [
    edged(outer, ring(5, 0, pointedLeaf(0.22, 1, 0.54))),
    lines(accent, 0.02, ring(5, 0, rib(0.6, 0.86), fork(0.48, 0.13, 0.14), fork(0.64, 0.11, 0.1))),
    edged(inner, ring(5, 36, pointedLeaf(0.14, 0.76, 0.36))),
    lines(accent, 0.04, [...ring(5, 0, rib(0, 0.64)), ...ring(5, 36, rib(0, 0.56))]),
    edged(accent, [disc(0.18)]),
  ],
  feathery: [
    lines(outer, 0.072, FRONDS.filter((_, index) => index % 2 === 1).flat()),
    lines(inner, 0.072, FRONDS.filter((_, index) => index % 2 === 0).flat()),
    edged(accent, [disc(0.22)]),
    flat(darker(accent, 0.14), [disc(0.07)]),
  ],
  blades: [
    edged(outer, ring(7, 0, blade(0, 0.99, 0.17, 0.12))),
    edged(inner, ring(7, 28, blade(0, 0.74, 0.15, 0.06))),
    edged(accent, [disc(0.26)]),
    lines(darker(accent, 0.14), 0.02, [disc(0.17)]),
    flat(inner, [disc(0.085)]),
  ],
  pairs: [
    edged(outer, ring(2, 90, pointedLeaf(0.06, 0.98, 0.68))),
    edged(blend(outer, inner, 0.15), ring(2, 0, pointedLeaf(0.06, 1, 0.68))),
    lines(
      inner,
      0.022,
      [0, 90].flatMap((degrees) =>
        ring(2, degrees, rib(0.2, 0.86), fork(0.46, 0.14, 0.17), fork(0.62, 0.11, 0.11)),
      ),
    ),
    edged(inner, ring(4, 45, pointedLeaf(0.08, 0.74, 0.42))),
    lines(lighter(inner), 0.022, ring(4, 45, rib(0.1, 0.58))),
    edged(accent, ring(4, 0, blade(0, 0.4, 0.24))),
  ],
  sprigs: [
    lines(outer, 0.025, [...ring(7, 0, rib(0, 0.9)), ...ring(7, 26, rib(0, 0.4))]),
    flat(outer, ring(7, 26, blade(0.34, 0.62, 0.14), ...opposite(0.24, 36, SPRIG_LEAF))),
    flat(inner, ring(7, 0, ...opposite(0.48, 48, SPRIG_LEAF), ...opposite(0.66, 44, SPRIG_LEAF))),
    flat(accent, [...ring(7, 0, roundLeaf(0.76, 1, 0.16)), ...ring(3, 20, disc(0.06, at(0.1)))]),
  ],
  trefoil: [
    lines(inner, 0.035, ring(5, 0, rib(0, 0.6))),
    edged(outer, ring(5, 0, ...opposite(0.58, 82, TREFOIL_LEAFLET))),
    edged(inner, ring(5, 0, branching(at(0.56), 0, TREFOIL_LEAFLET))),
    lines(darker(outer, 0.15), 0.018, ring(5, 0, rib(0.58, 0.88), fork(0.58, 0.04, 0.3))),
    edged(accent, ring(3, 36, pointedLeaf(0.17, 0.6, 0.35))),
    lines(lighter(accent, 0.65), 0.024, ring(3, 36, rib(0.44, 0.46), ...opposite(0, 11, rib(0.32, 0.34)))),
    flat(white, ring(5, 0, disc(0.075, at(0.105)))),
    flat(() => '#F5C62E', [disc(0.06)]),
  ],
  broad: [
    flat(darker(outer, 0.2), ring(5, 36, pointedLeaf(0.05, 0.8, 0.5))),
    edged(outer, ring(5, 0, lobedLeaf(0.34, 1, 0.74))),
    lines(inner, 0.026, ring(5, 0, rib(0, 0.88), fork(0.46, 0.27, 0.25), fork(0.46, 0, 0.22))),
    edged(accent, ring(5, 36, blade(0, 0.38, 0.26))),
    flat(darker(accent, 0.18), [disc(0.08)]),
  ],
  bloom: [
    edged(outer, ring(7, 0, pointedLeaf(0.3, 1, 0.36))),
    edged(darker(inner, 0.06), ring(11, 0, roundLeaf(0.1, 0.76, 0.3))),
    edged(lighter(inner, 0.1), ring(9, 16, roundLeaf(0, 0.52, 0.24))),
    edged(accent, [disc(0.21)]),
    flat(lighter(accent, 0.2), [disc(0.1)]),
  ],
  pods: [
    edged(outer, ring(6, 0, pointedLeaf(0.36, 1, 0.56))),
    lines(inner, 0.022, ring(6, 0, rib(0.3, 0.86), fork(0.6, 0.12, 0.13))),
    edged(inner, ring(6, 30, pointedLeaf(0, 0.62, 0.34))),
    lines(darker(outer), 0.19, onEachPod(POD)),
    lines(accent, 0.15, onEachPod(POD)),
    flat(darker(accent, 0.14), onEachPod(...SEEDS)),
    edged(lighter(inner, 0.12), ring(3, 0, pointedLeaf(0, 0.32, 0.26))),
  ],
};
