import { darker, type Paint } from './paint';
import type { Shape } from './shapes';

/** Shapes that share their paint, and so one SVG path. */
export interface Layer {
  readonly shapes: readonly Shape[];
  readonly fill?: Paint;
  /** The width is a share of the plant's radius. */
  readonly stroke?: { readonly paint: Paint; readonly width: number };
}

export const flat = (fill: Paint, shapes: readonly Shape[]): Layer => ({ shapes, fill });

/** A path's edges show through its own fill, so leaves that overlap belong in separate layers. */
export const edged = (fill: Paint, shapes: readonly Shape[]): Layer => ({
  shapes,
  fill,
  stroke: { paint: darker(fill, 0.22), width: 0.016 },
});

export const lines = (paint: Paint, width: number, shapes: readonly Shape[]): Layer => ({
  shapes,
  stroke: { paint, width },
});
