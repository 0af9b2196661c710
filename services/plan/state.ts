import type { Draft } from './draft';
import type { Catalogue } from '../catalogue/catalogue';
import type { Point } from '../geometry/point';
import type { Day } from '../measures/day';
import type { Units } from '../measures/units';
import type { Bed } from '../model/bed';
import type { Harvest } from '../model/harvest';
import type { RepeatOptions } from '../placement/repeat';
import type { UndoStack } from '../undo';

export type Selection = ReadonlySet<string>;

export const NO_SELECTION: Selection = new Set();

/** What a touch on the plan does, and which panel shows. */
export type Tool =
  | { readonly name: 'select' | 'multiSelect' | 'nudge' }
  | { readonly name: 'place'; readonly plantId: string }
  | { readonly name: 'repeat'; readonly options: RepeatOptions };

export const SELECT_TOOL: Tool = { name: 'select' };

/** What is open over the plan. */
export type Sheet =
  | { readonly name: 'picker' | 'more' | 'list' | 'menu' | 'help' | 'size' | 'position' }
  | { readonly name: 'repeat'; readonly options: RepeatOptions }
  | { readonly name: 'dates' | 'finish' | 'delete' | 'saveBeforeHarvest' }
  | { readonly name: 'save'; readonly onSaved?: () => void }
  | { readonly name: 'advice'; readonly ids: Selection };

/** What the last Duplicate did, so that the next one can carry on. */
export interface Trail {
  readonly copyIds: Selection;
  readonly sourcePivot: Point;
  readonly copyPivot: Point;
  readonly nextStep: Point | null;
}

/** What undo brings back. */
export interface Snapshot {
  readonly draft: Draft;
  readonly selection: Selection;
  readonly trail: Trail | null;
}

/** What the editor follows but does not change. */
export interface Surroundings {
  readonly bed: Bed;
  readonly saved: Draft;
  readonly harvests: readonly Harvest[];
  readonly catalogue: Catalogue;
  readonly today: Day;
  readonly units: Units;
  readonly isSnapping: boolean;
  readonly newId: () => string;
}

export interface PlanState extends Snapshot, Surroundings {
  readonly undoStack: UndoStack<Snapshot>;
  readonly tool: Tool;
  readonly sheet: Sheet | null;
  /** The planting date that the gardener chose. Null follows today. */
  readonly chosenDate: Day | null;
  /** While it is set, the plan is shown as on that day, and cannot be edited. */
  readonly asOf: Day | null;
  /** Harvests whose deletion the gardener has confirmed. They go when the plan is saved. */
  readonly givenUpHarvestIds: ReadonlySet<string>;
}

export type Notice =
  'noRoom' | 'noPlaceFits' | 'outsideBed' | 'tooManyCopies' | 'tooManyPlantings' | 'copied';

export interface Change extends Partial<Omit<PlanState, keyof Surroundings>> {
  /** Something to tell the gardener. */
  readonly notice?: Notice;
  /** Whether the view should follow the selection. */
  readonly reveal?: boolean;
}

/** One thing that the gardener can do, by finger, mouse, key or screen reader. A changed draft is one undo step. */
export type Command = (state: PlanState) => Change;

export const snapshotOf = ({ draft, selection, trail }: Snapshot): Snapshot => ({ draft, selection, trail });
