import { drawGrid } from './bed';
import { PLAN_COLORS, type Ink } from './ink';
import { circlePath, linePath, polygonPath, segmentsPath } from './paths';
import { visibleBox, type View } from '../canvas/camera';
import { boxCorners } from '../geometry/box';
import { ORIGIN } from '../geometry/point';
import type { Polygon } from '../geometry/polygon';
import type { Units } from '../measures/units';
import { sideAt } from '../outline/edits';

const CORNER_RADIUS_PX = 10.5;

const { selection, bad, timber, onBadge, veil } = PLAN_COLORS;

/** An outline that is still being tapped out, on squared paper. */
export const drawSketch = (corners: Polygon, view: View, units: Units, paperLine: string): Ink[] => [
  ...drawGrid(view, boxCorners(visibleBox(view)), units, ORIGIN).map((ink, index) => ({
    ...ink,
    stroke: paperLine,
    strokeWidth: index + 1,
  })),
  { id: 'sketch', d: linePath(view.camera, corners), fill: veil, stroke: timber, strokeWidth: 6 },
];

export interface SideMarks {
  readonly edited: readonly number[];
  readonly following: readonly number[];
  readonly isRefused: boolean;
}

export function drawSideMarks(
  corners: Polygon,
  { edited, following, isRefused }: SideMarks,
  { camera }: View,
): Ink[] {
  const sides = (indices: readonly number[]) =>
    segmentsPath(
      camera,
      indices.map((index) => sideAt(corners, index)),
    );
  if (isRefused)
    return [
      { id: 'refused', d: polygonPath(camera, corners), stroke: bad.badge, strokeWidth: 4, dash: '2 8' },
    ];
  return [
    { id: 'side-edited', d: sides(edited), stroke: selection.line, strokeWidth: 5 },
    { id: 'side-following', d: sides(following), stroke: selection.line, strokeWidth: 3, dash: '6 7' },
  ];
}

/** In a sketch the first corner is filled, since a tap on it closes the outline. */
export function drawCorners(corners: Polygon, isClosed: boolean, { camera }: View): Ink[] {
  const discs = (some: Polygon) =>
    some.map((corner) => circlePath(camera, corner, CORNER_RADIUS_PX)).join('');
  return [
    { id: 'corners', d: discs(corners), fill: onBadge, stroke: selection.badge, strokeWidth: 3 },
    { id: 'first-corner', d: discs(isClosed ? [] : corners.slice(0, 1)), fill: selection.badge },
  ];
}
