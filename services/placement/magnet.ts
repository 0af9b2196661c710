import type { Curve } from '../geometry/curve';
import type { Point } from '../geometry/point';
import type { Segment } from '../geometry/segment';

/** Shows why a drag snapped. A `touch` is a point: both its ends are the same. */
export interface Guide extends Segment {
  readonly kind: 'wall' | 'touch' | 'centre' | 'gap';
}

/** Offsets that a dragged selection is drawn to. */
export interface Magnet {
  /** Magnets of one obstacle share it, since touching that twice is still one contact. */
  readonly id: string;
  readonly curve: Curve;
  guidesAt(offset: Point): Guide[];
}

export type Axis = 'x' | 'y';

/** The offsets around `near` that have the given value on one axis. */
export const lineAt = (axis: Axis, value: number, near: Point, reach: number): Segment => ({
  from: { x: near.x - reach, y: near.y - reach, [axis]: value },
  to: { x: near.x + reach, y: near.y + reach, [axis]: value },
});
