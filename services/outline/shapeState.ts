import type { Point } from '../geometry/point';
import { segmentLength } from '../geometry/segment';
import { TOLERANCE_CM } from '../geometry/tolerance';
import type { Units } from '../measures/units';
import { sameOutline, type Outline, type ShapeType } from '../model/bed';
import { recordStep, stepBack, stepForward, type UndoStack } from '../undo';
import { problemOfEdit, setSideLength, sideAt } from './edits';
import { problemOfOutline, problemOfSketch, type OutlineProblem } from './problems';
import { templateOutline } from './templates';

interface Drawing {
  readonly outline: Outline;
  /** False while a free outline is still being tapped out. A closed outline is always a valid one. */
  readonly isClosed: boolean;
}

export interface ShapeState extends Drawing {
  readonly name: string;
  readonly undoStack: UndoStack<Drawing>;
  readonly selectedSide: number | null;
  /** What is typed for that side but not applied yet. NaN is text that is not a valid length. */
  readonly typedCm: number | null;
  /** The lengths that the gardener has typed, by side. */
  readonly measured: Readonly<Record<number, number>>;
  /** Why the last attempt was refused. */
  readonly problem: OutlineProblem | 'badLength' | null;
}

export type ShapeCommand = (state: ShapeState) => Partial<ShapeState>;

const drawingOf = ({ outline, isClosed }: Drawing): Drawing => ({ outline, isClosed });

/** A refused drawing changes nothing but the message. */
function attempt(state: ShapeState, drawing: Drawing, problem: OutlineProblem | null): Partial<ShapeState> {
  const isSame = drawing.isClosed === state.isClosed && sameOutline(drawing.outline, state.outline);
  return problem || isSame
    ? { problem }
    : { ...drawing, problem, undoStack: recordStep(state.undoStack, drawingOf(state)) };
}

export const rename =
  (name: string): ShapeCommand =>
  () => ({ name });

export const noteTyped =
  (typedCm: number | null): ShapeCommand =>
  () => ({ typedCm });

/** Going on from a side applies what was typed for it, or stays there if that is refused. */
export const selectSide =
  (selectedSide: number | null): ShapeCommand =>
  (state) => {
    const applied =
      state.typedCm === null || state.selectedSide === null
        ? { problem: null }
        : typeSide(state.selectedSide, state.typedCm)(state);
    return applied.problem ? applied : { ...applied, selectedSide };
  };

export const NO_SIDE = { selectedSide: null, typedCm: null };

export const startSketch: ShapeCommand = (state) => ({
  ...attempt(state, { outline: { shapeType: 'free', vertices: [] }, isClosed: false }, null),
  ...NO_SIDE,
});

/** A bed that exists keeps its corners when it becomes free; a new one is tapped out from nothing. */
export const chooseShape =
  (shapeType: ShapeType, units: Units, keepsCorners = false): ShapeCommand =>
  (state) => {
    if (shapeType === state.outline.shapeType) return {};
    if (shapeType === 'free' && !keepsCorners) return startSketch(state);
    const outline =
      shapeType === 'free' ? { ...state.outline, shapeType } : templateOutline(shapeType, units);
    return { ...attempt(state, { outline, isClosed: true }, null), ...NO_SIDE };
  };

export const reshapeTo =
  (outline: Outline): ShapeCommand =>
  (state) =>
    attempt(state, { outline, isClosed: true }, problemOfEdit(state.outline, outline));

/** Whether the side after this one still has a length that was typed. */
export function isNextMeasured({ outline: { vertices }, measured }: ShapeState, index: number): boolean {
  const next = (index + 1) % vertices.length;
  return Math.abs(segmentLength(sideAt(vertices, next)) - (measured[next] ?? 0)) < TOLERANCE_CM;
}

export const typeSide =
  (index: number, lengthCm: number): ShapeCommand =>
  (state) => {
    if (Number.isNaN(lengthCm)) return { problem: 'badLength' };
    const change = reshapeTo(setSideLength(state.outline, index, lengthCm, isNextMeasured(state, index)))(
      state,
    );
    return change.problem
      ? change
      : { ...change, ...NO_SIDE, measured: { ...state.measured, [index]: lengthCm } };
  };

export const addCorner =
  (corner: Point): ShapeCommand =>
  (state) => {
    const vertices = [...state.outline.vertices, corner];
    return attempt(
      state,
      { outline: { shapeType: 'free', vertices }, isClosed: false },
      problemOfSketch(vertices),
    );
  };

export const takeBackCorner: ShapeCommand = (state) =>
  attempt(
    state,
    { outline: { shapeType: 'free', vertices: state.outline.vertices.slice(0, -1) }, isClosed: false },
    null,
  );

export const closeOutline: ShapeCommand = (state) =>
  attempt(state, { outline: state.outline, isClosed: true }, problemOfOutline(state.outline.vertices));

const travel =
  (step: typeof stepBack): ShapeCommand =>
  (state) => ({
    ...step(state.undoStack, drawingOf(state)),
    ...NO_SIDE,
    problem: null,
  });

export const undo = travel(stepBack);

export const redo = travel(stepForward);
