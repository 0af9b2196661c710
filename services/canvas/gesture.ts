import { panBy, pin, screenDistance, toWorld, zoomedBy, type Camera, type ScreenPoint } from './camera';
import type { Drag, Modifiers, Press, Surface, Touch } from './surface';
import { MOUSE_SLOP_PX, TOUCH_SLOP_PX } from './thresholds';

export interface Finger {
  readonly id: number;
  readonly at: ScreenPoint;
}

export interface PointerInput extends Modifiers {
  readonly type: 'down' | 'move' | 'up';
  readonly finger: Finger;
}

type Pair = readonly [Finger, Finger];

export type Gesture<Preview> =
  | { readonly name: 'idle' }
  | Readonly<{ name: 'pressed'; startCamera: Camera; start: Finger; finger: Finger; press: Press }>
  | Readonly<{ name: 'panning'; startCamera: Camera; start: Finger; finger: Finger }>
  | Readonly<{ name: 'dragging'; startCamera: Camera; finger: Finger; drag: Drag<Preview>; preview: Preview }>
  | Readonly<{ name: 'pinching'; startCamera: Camera; start: Pair; fingers: Pair }>;

export interface GestureState<Preview> {
  readonly gesture: Gesture<Preview>;
  readonly camera: Camera;
}

interface Step<Preview> extends GestureState<Preview> {
  /** What the gesture did, to be carried out once the canvas is idle again. */
  readonly outcome?: () => void;
}

export const IDLE = { name: 'idle' } as const;

const touchAt = (camera: Camera, { at }: Finger): Touch => ({
  point: toWorld(camera, at),
  pxPerCm: camera.pxPerCm,
});

const between = ([a, b]: Pair): ScreenPoint => ({
  left: (a.at.left + b.at.left) / 2,
  top: (a.at.top + b.at.top) / 2,
});

const spreadOf = ([a, b]: Pair) => Math.max(1, screenDistance(a.at, b.at));

function fingersOf<Preview>(gesture: Gesture<Preview>): readonly Finger[] {
  if (gesture.name === 'idle') return [];
  return gesture.name === 'pinching' ? gesture.fingers : [gesture.finger];
}

function down<Preview>(
  state: GestureState<Preview>,
  { finger, isMouse, shift, alt }: PointerInput,
): Step<Preview> {
  const { camera } = state;
  const [first, second] = fingersOf(state.gesture).filter(({ id }) => id !== finger.id);
  if (second) return state;
  if (first) {
    const fingers = [first, finger] as const;
    return { camera, gesture: { name: 'pinching', startCamera: camera, start: fingers, fingers } };
  }
  const press = { ...touchAt(camera, finger), isMouse, shift, alt };
  return { camera, gesture: { name: 'pressed', startCamera: camera, start: finger, finger, press } };
}

function move<Preview>(
  state: GestureState<Preview>,
  finger: Finger,
  surface: Surface<Preview>,
): Step<Preview> {
  const { camera, gesture } = state;
  switch (gesture.name) {
    case 'idle':
      return state;
    case 'pressed': {
      const { press, start, startCamera } = gesture;
      const slopPx = press.isMouse ? MOUSE_SLOP_PX : TOUCH_SLOP_PX;
      if (screenDistance(start.at, finger.at) <= slopPx) return { camera, gesture: { ...gesture, finger } };
      const drag = surface.grab(press);
      if (!drag)
        return move({ camera, gesture: { name: 'panning', startCamera, start, finger } }, finger, surface);
      return {
        camera,
        gesture: { name: 'dragging', startCamera, finger, drag, preview: drag(touchAt(camera, finger)) },
      };
    }
    case 'dragging':
      return { camera, gesture: { ...gesture, finger, preview: gesture.drag(touchAt(camera, finger)) } };
    case 'panning': {
      const { left, top } = gesture.start.at;
      return {
        camera: panBy(gesture.startCamera, finger.at.left - left, finger.at.top - top),
        gesture: { ...gesture, finger },
      };
    }
    case 'pinching': {
      const { start, startCamera } = gesture;
      const [a, b] = gesture.fingers;
      const fingers: Pair = a.id === finger.id ? [finger, b] : [a, finger];
      const pxPerCm = zoomedBy(startCamera, spreadOf(fingers) / spreadOf(start), surface.content());
      return {
        camera: pin(toWorld(startCamera, between(start)), between(fingers), pxPerCm),
        gesture: { ...gesture, fingers },
      };
    }
  }
}

function up<Preview>(
  { camera, gesture }: GestureState<Preview>,
  finger: Finger,
  surface: Surface<Preview>,
): Step<Preview> {
  // The finger that stays after a pinch pans on from where it is now, so the view does not jump.
  const other = fingersOf(gesture).find(({ id }) => id !== finger.id);
  if (other)
    return { camera, gesture: { name: 'panning', startCamera: camera, start: other, finger: other } };
  if (gesture.name === 'pressed') return { camera, gesture: IDLE, outcome: () => surface.tap(gesture.press) };
  if (gesture.name === 'dragging')
    return { camera, gesture: IDLE, outcome: () => surface.drop(gesture.preview) };
  return { camera, gesture: IDLE };
}

export function advance<Preview>(
  state: GestureState<Preview>,
  input: PointerInput,
  surface: Surface<Preview>,
): Step<Preview> {
  if (input.type === 'down') return down(state, input);
  // A finger that was interrupted, or came third, is ignored until it is put down again.
  if (!fingersOf(state.gesture).some(({ id }) => id === input.finger.id)) return state;
  return (input.type === 'move' ? move : up)(state, input.finger, surface);
}

/** Every interruption comes here. A preview lives only in its gesture, so it goes with it. */
export const interrupt = <Preview>({ camera, gesture }: GestureState<Preview>): GestureState<Preview> => ({
  camera: gesture.name === 'idle' ? camera : gesture.startCamera,
  gesture: IDLE,
});
