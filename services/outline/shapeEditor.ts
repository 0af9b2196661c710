import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCanvas, previewOf, type Canvas } from '../canvas/canvas';
import type { Drag, Press } from '../canvas/surface';
import { SNAP_REACH_PX, TARGET_RADIUS_PX } from '../canvas/thresholds';
import { minBy } from '../collections';
import { boxAround, type Box } from '../geometry/box';
import { add, distance, ORIGIN, subtract, type Point } from '../geometry/point';
import { cornerAt } from '../geometry/polygon';
import { FINE_STEP_CM, type Units } from '../measures/units';
import type { Outline } from '../model/bed';
import { NO_STEPS } from '../undo';
import { moveCorner } from './edits';
import {
  addCorner,
  closeOutline,
  NO_SIDE,
  reshapeTo,
  selectSide,
  type ShapeCommand,
  type ShapeState,
} from './shapeState';
import { snapCorner } from './snapCorner';

export interface ShapeEditor {
  readonly store: StoreApi<ShapeState>;
  /** While a corner is dragged, its preview is the outline that a drop would give. */
  readonly canvas: Canvas<Outline>;
  run(command: ShapeCommand): void;
}

/** Leaves room for the labels beside the sides. */
const MARGIN_PX = 66;

/** The ground that is shown to draw a free outline on. */
const BLANK_GROUND = [ORIGIN, { x: 300, y: 300 }];

const contentOf = ({ outline, isClosed }: ShapeState): Box =>
  boxAround(isClosed ? outline.vertices : [...outline.vertices, ...BLANK_GROUND]);

const isTouched = (corner: Point, { point, pxPerCm }: Press) =>
  distance(corner, point) * pxPerCm <= TARGET_RADIUS_PX + 2;

function commandForTap(
  { outline: { vertices }, isClosed }: ShapeState,
  press: Press,
  stepCm: number,
): ShapeCommand {
  if (isClosed) return selectSide(null);
  const [first] = vertices;
  if (first && vertices.length > 1 && isTouched(first, press)) return closeOutline;
  const reachCm = SNAP_REACH_PX / press.pxPerCm;
  const inLineWith = first ? [first, cornerAt(vertices, -1)] : [];
  return addCorner(snapCorner(press.point, { from: ORIGIN, stepCm, inLineWith, reachCm }));
}

function cornerDrag({ outline, isClosed }: ShapeState, press: Press, stepCm: number): Drag<Outline> | null {
  const { vertices, shapeType } = outline;
  const from = minBy(vertices, (corner) => distance(corner, press.point));
  if (!isClosed || !from || !isTouched(from, press)) return null;
  const index = vertices.indexOf(from);
  const inLineWith =
    shapeType === 'free' ? [cornerAt(vertices, index - 1), cornerAt(vertices, index + 1)] : [];
  return ({ point, pxPerCm }) => {
    const wanted = add(from, subtract(point, press.point));
    return moveCorner(
      outline,
      index,
      snapCorner(wanted, { from, stepCm, inLineWith, reachCm: SNAP_REACH_PX / pxPerCm }),
    );
  };
}

export function createShapeEditor(name: string, outline: Outline, units: () => Units): ShapeEditor {
  const store = createStore<ShapeState>(() => ({
    name,
    outline,
    isClosed: true,
    undoStack: NO_STEPS,
    selectedSide: null,
    typedCm: null,
    measured: {},
    problem: null,
  }));
  const { getState, setState } = store;

  const canvas = createCanvas<Outline>(
    {
      content: () => contentOf(getState()),
      tap: (press) => run(commandForTap(getState(), press, FINE_STEP_CM[units()])),
      grab(press) {
        setState(selectSide(null));
        return cornerDrag(getState(), press, FINE_STEP_CM[units()]);
      },
      drop: (dragged) => setState((state) => ({ ...reshapeTo(dragged)(state), ...NO_SIDE })),
    },
    MARGIN_PX,
  );

  function run(command: ShapeCommand) {
    if (previewOf(canvas.store.getState())) return;
    const before = getState();
    setState(command);
    const now = getState();
    // The view stays still between the taps of a sketch; any other new outline is brought to size.
    const isSketching = !now.isClosed && !before.isClosed;
    if (!isSketching && (now.outline !== before.outline || now.isClosed !== before.isClosed)) canvas.fit();
  }

  return { store, canvas, run };
}
