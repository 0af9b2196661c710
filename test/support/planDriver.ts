import { toScreen } from '@/services/canvas/camera';
import { openView, previewOf } from '@/services/canvas/canvas';
import { idsOf } from '@/services/collections';
import { select } from '@/services/plan/commands/select';
import { handlesOf } from '@/services/plan/handles';
import { misfitsOf } from '@/services/plan/misfits';
import { createPlanEditor } from '@/services/plan/planEditor';
import { groundOf, selectedOf } from '@/services/plan/selectors';

import { aBed } from './records';
import { launch, testServices } from './services';

const rounded = (value) => Math.round(value * 1e6) / 1e6 + 0;

export const centersOf = (plantings) => plantings.map(({ center }) => [rounded(center.x), rounded(center.y)]);

/** The plan on a phone-sized canvas, without React. Places are in centimetres unless a name says pixels. */
export async function openPlan(plantings = [], { bed = {}, services = undefined, ...garden } = {}) {
  const runtime = await launch(services ?? testServices({ beds: [aBed(bed)], plantings, ...garden }));
  return driveBed(runtime, runtime.state().garden.beds[0]);
}

export function driveBed(runtime, bed) {
  const notices = [];
  const editor = createPlanEditor(bed, {
    ...runtime,
    newId: runtime.services.newId,
    notify: (notice) => notices.push(notice),
  });
  const { canvas } = editor;
  canvas.resize({ width: 390, height: 720 }, 176);
  const state = editor.store.getState;
  const view = canvas.store.getState;
  const send =
    (type) =>
    (at, { id = 0, ...modifiers } = {}) =>
      canvas.pointer({ type, finger: { id, at }, ...modifiers });

  const plan = {
    ...editor,
    runtime,
    notices,
    state,
    view,
    px: ([x, y]) => toScreen(view().camera, { x, y }),
    pressPx: send('down'),
    movePx: send('move'),
    press: (place, options) => plan.pressPx(plan.px(place), options),
    move: (place, options) => plan.movePx(plan.px(place), options),
    release: (options) => send('up')({ left: 0, top: 0 }, options),
    tap(place, options) {
      plan.press(place, options);
      plan.release();
    },
    hold(from, to, options) {
      plan.press(from, options);
      plan.move(to);
    },
    drag(from, to, options) {
      plan.hold(from, to, options);
      plan.release();
    },
    times(count, command) {
      for (let done = 0; done < count; done++) editor.run(command);
    },
    select: (...plantings) => editor.run(select(idsOf(plantings))),
    plantings: () => state().draft.plantings,
    centers: () => centersOf(plan.plantings()),
    selected: () => selectedOf(state()),
    hatched: () => misfitsOf(state()).map(({ planting }) => planting),
    steps: () => state().undoStack.past.length,
    preview: () => previewOf(view()),
    handles: () => handlesOf(plan.selected(), openView(view()), groundOf(state()), state().today),
    handle(kind, side) {
      const { at } = plan
        .handles()
        .find(
          (each) => each.kind === kind && (!side || (each.side.x === side[0] && each.side.y === side[1])),
        );
      return [at.x, at.y];
    },
  };
  return plan;
}
