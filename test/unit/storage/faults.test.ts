import { deleteBed, putBed, renameBed } from '@/services/garden/beds';
import { putHarvest } from '@/services/garden/harvests';
import { keepDraft, savePlan } from '@/services/garden/plans';
import { deleteCustomPlant, putCustomPlant, setFavourite } from '@/services/garden/plants';

import { ANDROID_LIMITS, memoryStorage } from '../../support/memoryStorage';
import { aBed, aCustomPlant, aHarvest, lettuce, rectangle, TODAY } from '../../support/records';
import { launch, testServices } from '../../support/services';

const [kept, removed, added] = [lettuce(20, 20), lettuce(60, 20), lettuce(20, 20, { bedId: 'second' })];
const plan = (id, fields) => ({ id, outline: null, changed: [], removedIds: [], ...fields });

/** Actions that write one document, several, and one that is large enough to be in parts. */
const SCRIPT = [
  putBed(aBed({ id: 'second' })),
  keepDraft(plan('second', { changed: [added] })),
  savePlan(plan('second', { changed: [added] }), TODAY),
  putHarvest(aHarvest(added)),
  savePlan(
    plan('bed', { removedIds: [removed.id], outline: { shapeType: 'rect', vertices: rectangle(40, 40) } }),
    TODAY,
  ),
  putCustomPlant(aCustomPlant()),
  setFavourite('yacon', true),
  deleteCustomPlant(aCustomPlant(), false),
  renameBed('second', 'Herbs'),
  deleteBed('bed'),
];

const bulky = (planting) => aHarvest(planting, { padding: 'x'.repeat(180_000) });
const START = {
  plantings: [kept, removed],
  harvests: [kept, kept, kept].map(bulky).concat(aHarvest(removed)),
};

/** The same device, after a restart that has cleared every fault. */
const restarted = (services) => ({
  ...services,
  storage: memoryStorage(Object.fromEntries(services.storage.items), ANDROID_LIMITS),
  spareStorage: memoryStorage(Object.fromEntries(services.spareStorage.items)),
});

/** Runs the script with a hook that sees the number of each storage call. It stops at once on a kill. */
async function runScript(onCall) {
  const services = testServices(START);
  const run = { services, calls: 0, started: 0, confirmed: 0 };
  await new Promise((finish, fail) => {
    const kill = () => new Promise(finish);
    services.storage.before = services.spareStorage.before = (call) => onCall(run.calls++, kill, call);
    (async () => {
      run.app = await launch(services);
      if (run.app.state().status !== 'ready') return;
      for (const action of SCRIPT) {
        run.started++;
        if (await run.app.garden.apply(action)) run.confirmed = run.started;
      }
    })().then(finish, fail);
  });
  return run;
}

function refuse() {
  throw new Error('Storage failed');
}

let gardens;
let callCount;
beforeAll(async () => {
  const first = (await launch(testServices(START))).state().garden;
  gardens = SCRIPT.reduce((list, action) => [...list, action(list.at(-1))], [first]);
  callCount = (await runScript(() => {})).calls;
});

test.each([
  ['once', (call, faulty) => call === faulty && refuse()],
  ['for good', (call, faulty) => call >= faulty && refuse()],
  ['as a kill', (call, faulty, kill) => call >= faulty && kill()],
])(
  'whichever call fails %s, each action is whole or absent, and none that was confirmed is lost',
  async (_, fault) => {
    expect(callCount).toBeGreaterThan(100);
    for (let faulty = 0; faulty < callCount; faulty++) {
      const { services, started, confirmed } = await runScript((call, kill) => fault(call, faulty, kill));
      const device = restarted(services);
      const reopened = await launch(device);
      const { garden, repairs } = reopened.state();
      expect(repairs).toBeNull();
      expect(gardens.slice(confirmed, started + 1)).toContainEqual(garden);

      // What the fault left behind must not spoil the next save, and the spare copies must have caught up.
      await reopened.garden.apply(SCRIPT[4]);
      expect((await launch(restarted(device))).state().garden).toEqual(SCRIPT[4](garden));
      device.storage.items.clear();
      expect((await launch(restarted(device))).state().garden).toEqual(SCRIPT[4](garden));
    }
  },
);

test('after any lasting failure the edits are kept and flagged, and Retry stores them all', async () => {
  for (let faulty = 0; faulty < callCount; faulty += 3) {
    let isBroken = true;
    const { app, services, confirmed } = await runScript((call) => isBroken && call >= faulty && refuse());
    if (app.state().status === 'unreadable') {
      expect(services.storage.items).toEqual(testServices(START).storage.items);
      continue;
    }
    expect(app.state()).toMatchObject({ garden: gardens.at(-1), hasFailedWrite: confirmed < SCRIPT.length });
    isBroken = false;
    expect(await app.garden.flush()).toBe(true);
    expect((await launch(restarted(services))).state().garden).toEqual(gardens.at(-1));
  }
});

describe('with each key in turn', () => {
  async function eachKey(harm, check) {
    const services = testServices(START);
    const app = await launch(services);
    for (const action of SCRIPT.slice(0, 7)) await app.garden.apply(action);
    expect([...services.storage.items.keys()].filter((key) => key.includes('.part.'))).toHaveLength(2);

    for (const key of services.storage.items.keys()) {
      const device = restarted(services);
      harm(device.storage.items, key);
      const { garden, repairs } = (await launch(device)).state();
      expect(garden).toEqual(gardens[7]);
      if (key === 'revision') continue;
      expect(repairs).toEqual({ restored: [expect.any(String)], lost: [] });
      expect((await launch(restarted(device))).state()).toMatchObject({ garden, repairs: null });
      check?.([...device.storage.items.values()]);
    }
  }

  test('removed, the garden is restored and the gardener told', () =>
    eachKey((items, key) => items.delete(key)));

  test.each(['{"version":1,"ite', '', 'null', '{"version":1,"items":7}'])(
    'damaged to %j, the text is also set aside',
    (text) =>
      eachKey(
        (items, key) => items.set(key, text),
        (texts) => expect(texts).toContain(text),
      ),
  );
});
