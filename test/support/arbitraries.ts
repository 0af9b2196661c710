import * as fc from 'fast-check';

import { carrots, corners, L_CORNERS, rectangle, single, U_CORNERS } from './records';

export const SLANTED_CORNERS = corners([20, 0], [190, 30], [110, 90], [200, 170], [40, 200], [0, 100]);

export const anyOutline = fc.constantFrom(
  rectangle(200, 100),
  L_CORNERS,
  U_CORNERS,
  SLANTED_CORNERS,
  [...SLANTED_CORNERS].reverse(),
);

const between = (min, max) =>
  fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((value) => value / 100);

export const anyPlace = fc.tuple(between(-10, 230), between(-10, 210));

export const anyAngle = fc.integer({ min: 0, max: 23 }).map((step) => step * 15);

export const anyPlanting = fc.oneof(
  fc
    .tuple(fc.constantFrom(10, 20, 25, 30.48, 50), anyPlace)
    .map(([cm, place]) => single('lettuce', cm, ...place)),
  fc
    .tuple(between(5, 90), between(5, 40), anyPlace, anyAngle)
    .map(([width, depth, place, rotationDeg]) => carrots(width, depth, ...place, { rotationDeg })),
);
