import type { Point } from '../geometry/point';
import type { Units } from '../measures/units';
import { sameOutline, type Outline, type ShapeType } from '../model/bed';
import { recordStep, stepBack, stepForward, type UndoStack } from '../undo';
import { problemOfEdit, setSideLength } from './edits';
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
  /** Why the last attempt was refused. */
  readonly problem: OutlineProblem | null;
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

export const selectSide =
  (selectedSide: number | null): ShapeCommand =>
  () => ({ selectedSide, problem: null });

export const chooseShape =
  (shapeType: ShapeType, units: Units): ShapeCommand =>
  (state) => {
    const isFree = shapeType === 'free';
    if (!isFree && shapeType === state.outline.shapeType) return {};
    const outline = isFree ? { shapeType, vertices: [] } : templateOutline(shapeType, units);
    return { ...attempt(state, { outline, isClosed: !isFree }, null), selectedSide: null };
  };

export const reshapeTo =
  (outline: Outline): ShapeCommand =>
  (state) =>
    attempt(state, { outline, isClosed: true }, problemOfEdit(state.outline, outline));

export const typeSide =
  (index: number, lengthCm: number): ShapeCommand =>
  (state) => {
    const change = reshapeTo(setSideLength(state.outline, index, lengthCm))(state);
    return change.problem ? change : { ...change, selectedSide: null };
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
    selectedSide: null,
    problem: null,
  });

export const undo = travel(stepBack);

export const redo = travel(stepForward);
