import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { canSave } from './misfits';
import { harvestsAtRisk, recordMoves, type Relocation } from './saveQuestions';
import { visibleBox } from '../canvas/camera';
import { createCanvas, openView, previewOf, type Canvas } from '../canvas/canvas';
import { findBed } from '../garden/beds';
import type { GardenStore } from '../garden/gardenStore';
import { dropDraft, findDraft, keepDraft, savePlan } from '../garden/plans';
import { boxAround, boxesMeet } from '../geometry/box';
import type { Day } from '../measures/day';
import type { Bed } from '../model/bed';
import type { Planting } from '../model/planting';
import { boundsOf } from '../rules/footprint';
import { NO_STEPS } from '../undo';
import { applyChange, tidyState } from './applyChange';
import { paste } from './commands/duplicate';
import { changesBetween, withChanges } from './draft';
import type { Preview } from './preview';
import { changesOf, hasChanges, selectedOf, shownOutlineOf } from './selectors';
import { NO_SELECTION, SELECT_TOOL, type Command, type Notice, type PlanState } from './state';
import { rebase, savedPlanOf, surroundingsOf } from './surroundings';
import { commandForDrop, commandForTap, dragFrom } from './touches';

export interface PlanEditorServices {
  readonly garden: GardenStore;
  readonly today: StoreApi<Day>;
  readonly clipboard: StoreApi<{ plantings: readonly Planting[] }>;
  readonly newId: () => string;
  readonly notify: (notice: Notice) => void;
}

export interface PlanEditor {
  readonly store: StoreApi<PlanState>;
  readonly canvas: Canvas<Preview>;
  /** Commands that come with the same `hold`, such as the repeats of a held key, make one undo step. */
  run(command: Command, hold?: object): void;
  copy(): void;
  paste(hold?: object): void;
  /** Resolves to whether the plan reached the device. It refuses a misfit, and the unconfirmed loss of a harvest. */
  save(relocation?: Relocation): Promise<boolean>;
  discard(): void;
  dispose(): void;
}

function openingState(bed: Bed, { garden, today, newId }: PlanEditorServices): PlanState {
  const stored = garden.store.getState().garden;
  const saved = savedPlanOf(stored, bed);
  const kept = findDraft(stored, bed.id);
  return {
    ...surroundingsOf(stored, bed, today.getState()),
    newId,
    saved,
    draft: kept ? withChanges(saved, kept) : saved,
    selection: NO_SELECTION,
    trail: null,
    undoStack: NO_STEPS,
    tool: SELECT_TOOL,
    sheet: null,
    chosenDate: null,
    asOf: null,
    givenUpHarvestIds: new Set(),
  };
}

export function createPlanEditor(bed: Bed, services: PlanEditorServices): PlanEditor {
  const { garden, today, clipboard, notify } = services;
  const store = createStore(() => openingState(bed, services));
  const { getState, setState } = store;
  let lastHold: object | undefined;

  const canvas: Canvas<Preview> = createCanvas({
    content: () => boxAround(shownOutlineOf(getState())),
    grab: (press) => dragFrom(getState(), canvas.store.getState(), press),
    drop: (preview) => run(commandForDrop(preview)),
    tap(press) {
      const command = commandForTap(getState(), canvas.store.getState(), press);
      if (command) run(command);
    },
  });

  function run(command: Command, hold?: object) {
    // A drag works from the state that it started on, and its drop would silently take a command back.
    if (previewOf(canvas.store.getState())) return;
    const before = getState();
    const change = command(before);
    const { next, notice } = applyChange(before, change, hold !== undefined && hold === lastHold);
    setState(next);
    if (notice) notify(notice);
    if (change.reveal && next.selection.size) canvas.reveal(boundsOf(selectedOf(next)));
    if (next.draft === before.draft) return;
    recoverSelection();
    lastHold = hold;
    storeDraft();
  }

  function storeDraft() {
    const state = getState();
    void garden.apply(hasChanges(state) ? keepDraft({ id: bed.id, ...changesOf(state) }) : dropDraft(bed.id));
  }

  /** The view otherwise stays still, but a selection is not left wholly off the screen or behind the panel. */
  function recoverSelection() {
    const bounds = boundsOf(selectedOf(getState()));
    if (getState().selection.size && !boxesMeet(bounds, visibleBox(openView(canvas.store.getState()))))
      canvas.reveal(bounds);
  }

  const subscriptions = [
    canvas.store.subscribe((now, before) => {
      if (now.coveredPx > before.coveredPx) recoverSelection();
    }),
    today.subscribe((day) => setState(tidyState({ ...getState(), today: day }))),
    garden.store.subscribe(({ garden: now }, { garden: before }) => {
      const current = findBed(now, bed.id);
      if (!current || now === before) return;
      const isPlanSame = now.plantings === before.plantings && now.beds === before.beds;
      const state = isPlanSame ? getState() : rebase(getState(), savedPlanOf(now, current));
      setState(tidyState({ ...state, ...surroundingsOf(now, current, state.today) }));
      // A bed has one stored draft, which another tab drops when it saves or discards its own.
      if (findDraft(before, bed.id) && !findDraft(now, bed.id) && hasChanges(getState())) storeDraft();
    }),
    store.subscribe((now, before) => {
      if (!shallow(boxAround(shownOutlineOf(now)), boxAround(shownOutlineOf(before)))) canvas.fit();
    }),
  ];

  return {
    store,
    canvas,
    run,
    copy() {
      if (!getState().selection.size) return;
      clipboard.setState({ plantings: selectedOf(getState()) });
      run(() => ({ notice: 'copied' }));
    },
    paste: (hold) => run(paste(clipboard.getState().plantings), hold),
    async save(relocation) {
      canvas.interrupt();
      const state = getState();
      if (!canSave(state) || harvestsAtRisk(state).length) return false;
      const next = relocation === 'moved' ? { ...state, ...recordMoves(state) } : state;
      setState(tidyState({ ...next, saved: next.draft }));
      return garden.apply(savePlan({ id: bed.id, ...changesBetween(state.saved, next.draft) }, state.today));
    },
    discard: () => run(({ saved }) => ({ draft: saved, asOf: null })),
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
