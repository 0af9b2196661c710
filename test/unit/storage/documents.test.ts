import { deleteBed, putBed, renameBed } from '@/services/garden/beds';
import { putHarvest } from '@/services/garden/harvests';
import { savePlan } from '@/services/garden/plans';
import { putPlantings } from '@/services/garden/plantings';
import { changeSettings } from '@/services/garden/settings';

import savedByVersion1 from '../../fixtures/garden-v1.json';
import { usualGarden } from '../../support/largeGardens';
import { memoryStorage, refuseWrites } from '../../support/memoryStorage';
import { aBed, aHarvest, lettuce, TODAY } from '../../support/records';
import { launch, testServices } from '../../support/services';

const read = ({ storage }, key) => JSON.parse(storage.items.get(key));

test('a garden saved by version 1 opens whole', async () => {
  const texts = Object.fromEntries(
    Object.entries(savedByVersion1).map(([key, document]) => [key, JSON.stringify(document)]),
  );
  const { garden, repairs } = (
    await launch(testServices(undefined, { storage: memoryStorage(texts) }))
  ).state();
  const { settings, beds, plantings, harvests, drafts, 'plants.custom': customPlants } = savedByVersion1;
  expect(repairs).toBeNull();
  expect(garden).toEqual({
    settings: settings.value,
    beds: beds.items,
    customPlants: customPlants.items,
    plantings: plantings.items,
    harvests: harvests.items,
    drafts: drafts.items,
  });
});

test('a fresh install writes nothing', async () => {
  const services = testServices();
  await launch(services);
  expect(services.storage.items.size + services.spareStorage.items.size).toBe(0);
});

test('an invalid record hides only itself, and is written back unchanged, as are unknown fields', async () => {
  const invalid = [{ ...lettuce(50, 50), center: 'north' }, 7, null];
  const extended = lettuce(20, 20, { label: 'new', spacing: { inRow: 30, betweenRows: 30, depth: 2 } });
  const twin = { ...extended, count: 5 };
  const services = testServices({
    plantings: [extended, ...invalid, twin],
    settings: { units: 'cubits', hemisphere: 'S', sound: true },
  });
  const app = await launch(services);
  expect(app.state().garden).toMatchObject({
    plantings: [extended],
    settings: { units: 'metric', hemisphere: 'S' },
  });

  const finished = { ...app.state().garden.plantings[0], finishedOn: TODAY };
  await app.garden.apply(putPlantings([finished]));
  await app.garden.apply(changeSettings({ theme: 'dark' }));
  expect(read(services, 'plantings').items).toEqual([{ ...extended, finishedOn: TODAY }, ...invalid, twin]);
  expect(read(services, 'settings').value).toMatchObject({ units: 'cubits', sound: true, theme: 'dark' });
});

test('with no good copy, only that collection starts afresh, and its text is kept even if writing fails', async () => {
  const services = testServices({ plantings: [lettuce(20, 20)] });
  services.storage.items.set('harvests', '{broken');
  services.storage.before = (call, key) => key.includes('damaged') && refuseWrites(call);
  const app = await launch(services);
  expect(app.state()).toMatchObject({
    repairs: { lost: ['harvests'] },
    garden: { harvests: [], plantings: [{}] },
  });
  expect(services.storage.items.get('harvests')).toBe('{broken');

  services.storage.before = () => {};
  await app.garden.flush();
  expect([services.storage.items.get('harvests.damaged.1'), read(services, 'harvests').items]).toEqual([
    '{broken',
    [],
  ]);
});

test('a newer format is left alone', async () => {
  const services = testServices({});
  services.storage.items.set('plantings', '{"version":2,"parts":[{}]}').set('beds', 'damaged too');
  const before = new Map(services.storage.items);
  const app = await launch(services);
  expect(await app.garden.apply(putBed(aBed()))).toBe(false);
  expect([app.state().status, services.storage.items]).toEqual(['newerFormat', before]);
});

test('quick saves land in order, however long each write takes', async () => {
  const services = testServices({});
  const app = await launch(services);
  let calls = 0;
  services.storage.before = () => new Promise((done) => setTimeout(done, calls++ % 3));
  const saves = [];
  for (const name of 'abcdef') {
    saves.push(app.garden.apply(renameBed('bed', name)));
    await new Promise((done) => setTimeout(done, 3));
  }
  expect(await Promise.all(saves)).not.toContain(false);
  expect(read(services, 'beds').items[0].name).toBe('f');
});

test('a second tab adds to what the first one saved, and does not bring a deleted bed back', async () => {
  const services = testServices({});
  const [first, second] = [await launch(services), await launch(services)];
  await first.garden.apply(putBed(aBed({ id: 'one' })));
  await first.garden.apply(deleteBed('bed'));
  await second.garden.apply(
    savePlan({ id: 'bed', outline: null, changed: [lettuce(20, 20)], removedIds: [] }, TODAY),
  );
  await second.garden.apply(putBed(aBed({ id: 'two' })));
  expect((await launch(services)).state().garden).toMatchObject({
    beds: [{ id: 'one' }, { id: 'two' }],
    plantings: [],
  });
});

test('ten times a usual garden saves in parts, and reopens, under Android’s limits', async () => {
  const { beds, plantings, harvests } = usualGarden(10, 2026);
  const noted = harvests.map((harvest, index) =>
    index % 9 ? harvest : { ...harvest, note: '🍅é'.repeat(100) },
  );
  const services = testServices();
  const app = await launch(services);
  await app.garden.apply((garden) => ({ ...garden, beds, plantings, harvests: noted }));
  expect(await app.garden.apply(putHarvest(aHarvest(plantings[0])))).toBe(true);

  const sizes = [...services.storage.items.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(512 * 1024);
  const { garden } = (await launch({ ...services, spareStorage: memoryStorage() })).state();
  expect([garden.plantings.length, garden.harvests.length]).toEqual([9000, 18_001]);
  expect(JSON.stringify(garden) === JSON.stringify(app.state().garden)).toBe(true);
});
