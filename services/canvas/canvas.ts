import { createStore, type StoreApi } from 'zustand/vanilla';

import { fitCamera, keepInSight, middleOf, panBy, pin, reveal, toWorld, zoomedBy } from './camera';
import type { Camera, ScreenPoint, View, Viewport } from './camera';
import { edgePan } from './edgePan';
import { advance, IDLE, interrupt, type GestureState, type PointerInput } from './gesture';
import type { Surface } from './surface';
import { FIT_MARGIN_PX } from './thresholds';
import type { Box } from '../geometry/box';

export interface CanvasState<Preview> extends View, GestureState<Preview> {
  /** Room at the bottom that fitting leaves for a panel. It is constant, so the bed stays put when panels change. */
  readonly reservedPx: number;
  /** How much of the bottom a panel hides right now. */
  readonly coveredPx: number;
  /** The camera that fitting last chose. While it is still the one in use, a resize fits again. */
  readonly fittedCamera: Camera;
}

/** A view of a bed that can be panned and zoomed, and that turns pointers into an editor's taps and drags. */
export interface Canvas<Preview> {
  readonly store: StoreApi<CanvasState<Preview>>;
  pointer(input: PointerInput): void;
  /** Puts any gesture back to its start. */
  interrupt(): void;
  /** Whether a drag is at the edge, where the view pans by itself for as long as `tick` is called. */
  needsTicks(): boolean;
  tick(elapsedMs: number): void;
  zoom(factor: number, at?: ScreenPoint): void;
  pan(rightPx: number, downPx: number): void;
  fit(): void;
  reveal(box: Box): void;
  resize(viewport: Viewport, reservedPx: number): void;
  cover(coveredPx: number): void;
}

const above = ({ width, height }: Viewport, bottomPx: number): Viewport => ({
  width,
  height: Math.max(height / 4, height - bottomPx),
});

/** The part of the view that no panel hides. */
export const openView = ({ camera, viewport, coveredPx }: View & { coveredPx: number }): View => ({
  camera,
  viewport: above(viewport, coveredPx),
});

export const previewOf = <Preview>({ gesture }: CanvasState<Preview>): Preview | null =>
  gesture.name === 'dragging' ? gesture.preview : null;

export function createCanvas<Preview>(surface: Surface<Preview>, marginPx = FIT_MARGIN_PX): Canvas<Preview> {
  const unplaced = { left: 0, top: 0, pxPerCm: 1 };
  const store = createStore<CanvasState<Preview>>(() => ({
    camera: unplaced,
    fittedCamera: unplaced,
    viewport: { width: 0, height: 0 },
    reservedPx: 0,
    coveredPx: 0,
    gesture: IDLE,
  }));
  const { getState, setState } = store;

  const isIdle = () => getState().gesture.name === 'idle';

  const inSight = (camera: Camera) => keepInSight(openView({ ...getState(), camera }), surface.content());

  function fitted(viewport: Viewport, reservedPx: number) {
    const camera = fitCamera(surface.content(), above(viewport, reservedPx), marginPx);
    return { camera, fittedCamera: camera };
  }

  function step(state: GestureState<Preview>, input: PointerInput) {
    const { camera, gesture, outcome } = advance(state, input, surface);
    if (gesture === state.gesture) return;
    setState({ gesture, camera: camera === state.camera ? camera : inSight(camera) });
    outcome?.();
  }

  function pannedAtEdge(elapsedMs: number) {
    const state = getState();
    const { gesture } = state;
    if (gesture.name !== 'dragging') return null;
    const camera = edgePan(openView(state), surface.content(), gesture.finger.at, elapsedMs);
    return camera === state.camera ? null : { camera, gesture };
  }

  return {
    store,
    pointer: (input) => step(getState(), input),
    interrupt: () => setState(interrupt(getState())),
    needsTicks: () => pannedAtEdge(1) !== null,
    tick(elapsedMs) {
      const panned = pannedAtEdge(elapsedMs);
      if (panned) step(panned, { type: 'move', finger: panned.gesture.finger });
    },
    zoom(factor, at = middleOf(openView(getState()).viewport)) {
      const { camera } = getState();
      const pxPerCm = zoomedBy(camera, factor, surface.content());
      if (isIdle()) setState({ camera: inSight(pin(toWorld(camera, at), at, pxPerCm)) });
    },
    pan(rightPx, downPx) {
      if (isIdle()) setState({ camera: inSight(panBy(getState().camera, rightPx, downPx)) });
    },
    fit() {
      const { viewport, reservedPx, coveredPx } = getState();
      if (isIdle()) setState(fitted(viewport, Math.max(reservedPx, coveredPx)));
    },
    reveal(box) {
      if (isIdle()) setState({ camera: reveal(openView(getState()), box, marginPx / 2) });
    },
    resize(viewport, reservedPx) {
      const old = getState();
      const { width, height } = old.viewport;
      if (width === viewport.width && height === viewport.height && old.reservedPx === reservedPx) return;
      const { camera, gesture } = interrupt(old);
      const middle = toWorld(camera, middleOf(above(old.viewport, old.reservedPx)));
      const kept = { camera: pin(middle, middleOf(above(viewport, reservedPx)), camera.pxPerCm) };
      setState({
        viewport,
        reservedPx,
        gesture,
        ...(camera === old.fittedCamera ? fitted(viewport, reservedPx) : kept),
      });
    },
    cover: (coveredPx) => setState({ coveredPx }),
  };
}
