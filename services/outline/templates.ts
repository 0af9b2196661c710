import { CM_PER_FOOT, type Units } from '../measures/units';
import type { Outline, ShapeType } from '../model/bed';

export type Template = Exclude<ShapeType, 'free'>;

type Corners = readonly (readonly [x: number, y: number])[];

// prettier-ignore
const rectangle = (width: number, depth: number): Corners => [[0, 0], [width, 0], [width, depth], [0, depth]];

// prettier-ignore
const lShape = (width: number, depth: number, arm: number): Corners =>
  [[0, 0], [width, 0], [width, arm], [arm, arm], [arm, depth], [0, depth]];

// prettier-ignore
const uShape = (width: number, depth: number, arm: number): Corners => [
  [0, 0], [arm, 0], [arm, depth - arm], [width - arm, depth - arm],
  [width - arm, 0], [width, 0], [width, depth], [0, depth],
];

/** Round figures in each system: centimetres, and feet. */
const TEMPLATES: Record<Units, Record<Template, Corners>> = {
  metric: { rect: rectangle(240, 120), L: lShape(180, 220, 100), U: uShape(240, 200, 80) },
  imperial: { rect: rectangle(8, 4), L: lShape(6, 8, 3), U: uShape(9, 7, 3) },
};

export function templateOutline(shapeType: Template, units: Units): Outline {
  const cm = units === 'metric' ? 1 : CM_PER_FOOT;
  return { shapeType, vertices: TEMPLATES[units][shapeType].map(([x, y]) => ({ x: x * cm, y: y * cm })) };
}
