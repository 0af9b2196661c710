const MAX_STEPS = 100;

export interface UndoStack<Snapshot> {
  readonly past: readonly Snapshot[];
  readonly future: readonly Snapshot[];
}

type Travel<Snapshot> = (Snapshot & { readonly undoStack: UndoStack<Snapshot> }) | null;

export const NO_STEPS: UndoStack<never> = { past: [], future: [] };

export const recordStep = <Snapshot>(
  { past }: UndoStack<Snapshot>,
  before: Snapshot,
): UndoStack<Snapshot> => ({
  past: [...past, before].slice(-MAX_STEPS),
  future: [],
});

export function stepBack<Snapshot>(
  { past, future }: UndoStack<Snapshot>,
  present: Snapshot,
): Travel<Snapshot> {
  const previous = past.at(-1);
  return previous
    ? { ...previous, undoStack: { past: past.slice(0, -1), future: [present, ...future] } }
    : null;
}

export function stepForward<Snapshot>(
  { past, future }: UndoStack<Snapshot>,
  present: Snapshot,
): Travel<Snapshot> {
  const [next, ...later] = future;
  return next ? { ...next, undoStack: { past: [...past, present], future: later } } : null;
}
