import type { Box } from '../geometry/box';
import type { Point } from '../geometry/point';

export interface Modifiers {
  readonly isMouse?: boolean;
  readonly shift?: boolean;
  readonly alt?: boolean;
}

/** Where a pointer is in the bed, with the zoom that turns pixel thresholds into centimetres. */
export interface Touch {
  readonly point: Point;
  readonly pxPerCm: number;
}

export type Press = Touch & Modifiers;

/** What a drag would do if it ended here. Each call works from the drag's start, so error never builds up. */
export type Drag<Preview> = (touch: Touch) => Preview;

/**
 * What an editor gives its canvas. Nothing changes before `tap` or `drop`, so an interrupted gesture
 * leaves an editor nothing to undo.
 */
export interface Surface<Preview> {
  /** What fitting to the screen shows, and what panning keeps in sight. */
  content(): Box;
  tap(press: Press): void;
  /** Null pans the view instead. */
  grab(press: Press): Drag<Preview> | null;
  drop(preview: Preview): void;
}
