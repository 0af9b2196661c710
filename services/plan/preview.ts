import type { Advice } from './advice';
import type { Selection } from './state';
import type { Box } from '../geometry/box';
import type { Point } from '../geometry/point';
import type { Planting } from '../model/planting';
import type { Clearance } from '../placement/clearance';
import type { Magnet } from '../placement/magnet';
import type { Misfit } from '../rules/fit';

/** Plantings that are off the ground, in a gardener's hand. */
export interface Lifted {
  /** The same set throughout a drag. */
  readonly ids: Selection;
  /** As they would be if they were dropped now. */
  readonly plantings: readonly Planting[];
  readonly misfits: readonly Misfit[];
  /** Worked out only when it is drawn, which is not for every move. */
  advice(): Advice;
}

export interface MovePreview extends Lifted {
  readonly kind: 'move';
  /** As they were picked up. The same list throughout the drag, so that it is drawn once and then only slid. */
  readonly sources: readonly Planting[];
  readonly isCopy: boolean;
  readonly offset: Point;
  readonly magnets: readonly Magnet[];
  readonly clearances: readonly Clearance[];
}

export interface ReshapePreview extends Lifted {
  readonly kind: 'rotate' | 'resize';
  /** The angle to show beside the finger. */
  readonly degrees: number;
}

export interface BoxPreview {
  readonly kind: 'box';
  readonly box: Box;
  readonly caught: readonly Planting[];
}

/** What a drag on the plan would do if it ended now. */
export type Preview = MovePreview | ReshapePreview | BoxPreview;

export const liftedOf = (preview: Preview | null): MovePreview | ReshapePreview | null =>
  preview?.kind === 'box' ? null : preview;

/** Whether a drag is held by one more magnet, or a turn or resize has gone a step further. */
export function hasJustSnapped(before: Preview | null, now: Preview | null): boolean {
  if (!before || !now || before === now || now.kind === 'box') return false;
  if (before.kind !== 'move' || now.kind !== 'move') return true;
  return now.magnets.length > before.magnets.length;
}

/** Whether a drag has gone from fitting to not fitting, or back. */
export const hasChangedFit = (before: Preview | null, now: Preview | null): boolean =>
  !liftedOf(before)?.misfits.length !== !liftedOf(now)?.misfits.length;
