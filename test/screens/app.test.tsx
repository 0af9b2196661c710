import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Providers } from '@/components/shell/Providers';

import { refuseWrites } from '../support/memoryStorage';
import { aHarvest, lettuce } from '../support/records';
import { launch, testServices } from '../support/services';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function show(runtime, initialUrl = '/') {
  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <Providers runtime={runtime}>{children}</Providers>,
  });
  await screen.findAllByRole('heading');
  return runtime;
}

const open = async (path, garden, overrides) => show(await launch(testServices(garden, overrides)), path);

async function press(...labels) {
  for (const label of labels) {
    const target = (await screen.findAllByLabelText(label)).at(-1);
    await act(async () => fireEvent.press(target));
  }
}

const layOutCanvas = () =>
  fireEvent(screen.getByTestId('canvas'), 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });

test('a bed is drawn, planted and saved', async () => {
  const app = await open('/');
  await press('Create bed');
  layOutCanvas();
  await press(/^Side 1/);
  fireEvent.changeText(screen.getByLabelText('Inside length'), '200');
  await press('Apply', 'Save');
  layOutCanvas();
  await press('Place Lettuce', 'Place on free soil', 'Done', 'Duplicate', 'Rotate right', 'Save');
  expect(screen.getByText('2.40 m² · 200 × 120 cm')).toBeOnTheScreen();
  expect(app.state().garden.plantings).toMatchObject([{ rotationDeg: 0 }, { rotationDeg: 15 }]);
});

test('the tabs, a plant’s page and the history show a season', async () => {
  const planting = lettuce(50, 50);
  await open('/', {
    plantings: [planting],
    harvests: [aHarvest(planting)],
    settings: { lastFrost: { month: 5, day: 1 } },
  });
  await press('Calendar', /^Lettuce, Plant out/);
  expect(screen.getByText('Daisy family')).toBeOnTheScreen();
  await press('Back', 'Journal');
  expect(screen.getByText('Lettuce · 1 kg')).toBeOnTheScreen();
  await press('Summary');
  expect(screen.getByLabelText('Lettuce, 2027: 1 kg, 2026: 0 g')).toBeOnTheScreen();
  await press('Beds', /^Kitchen bed/, 'View as of');
  expect(screen.getByText('Read-only view')).toBeOnTheScreen();
});

test('draft, selection and undo outlive the rebuilding of every component', async () => {
  const app = await open('/beds/bed', {});
  await press('Place Carrot', 'Place on free soil');
  screen.unmount();
  await show(app, '/beds/bed');
  expect(screen.getByText('Carrot × 24')).toBeOnTheScreen();
  expect(screen.getByLabelText('Undo')).toBeEnabled();
});

test('a drag is put back when the app leaves the screen, and the next one lands', async () => {
  await open('/beds/bed', { plantings: [lettuce(100, 50)] });
  layOutCanvas();

  const touch = (type, x) =>
    act(async () =>
      getByGestureTestId('canvas').handlers[`onTouches${type}`]({ changedTouches: [{ id: 0, x, y: 262 }] }),
    );
  await touch('Down', 195);
  await touch('Move', 260);
  expect(screen.getAllByTestId('readout', { hidden: true })).toHaveLength(2);

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  await touch('Up', 260);
  expect(screen.getByLabelText('Undo')).toBeDisabled();

  for (const [type, x] of Object.entries({ Down: 195, Move: 260, Up: 260 })) await touch(type, x);
  expect(screen.getByLabelText('Undo')).toBeEnabled();
  expect(getByGestureTestId('canvas').config.runOnJS).toBe(true);
});

test('a failed write shows a toast and a lasting notice, keeps the edit, and is retried', async () => {
  const app = await open('/beds/bed', {});
  app.services.storage.before = refuseWrites;
  await press('Place Carrot', 'Place on free soil', 'Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();

  app.services.storage.before = () => {};
  await press('Retry');
  expect(screen.queryByText(/^Not saved yet/)).toBeNull();
  expect(app.services.storage.items.get('plantings')).toContain('carrot');
});

test('a failed read offers Retry', async () => {
  const services = testServices({});
  services.storage.before = () => Promise.reject(new Error('Busy'));
  await show(await launch(services));
  expect(screen.getByText('Your garden could not be read')).toBeOnTheScreen();
  services.storage.before = () => {};
  await press('Retry');
  expect(await screen.findByText('Kitchen bed')).toBeOnTheScreen();
});

test('a denied photo permission offers the system settings', async () => {
  const openSettings = jest.fn();
  await open('/plants/new', {}, { openSettings });
  await press('Choose a photo', 'Open settings');
  expect(openSettings).toHaveBeenCalled();
});

describe('with a store', () => {
  const entitlement = {
    isUnlocked: async () => false,
    restore: async () => false,
    purchase: async () => true,
  };

  test('Create bed leads to the purchase while locked, and stored beds stay open', async () => {
    await open('/', {}, { entitlement });
    await press(/^Kitchen bed/, 'Back', 'Create bed', 'Restore');
    expect(screen.getByText(/confirmed no purchase/)).toBeOnTheScreen();
    await press('Buy', 'Back', 'Create bed');
    expect(screen.getByText('L shape')).toBeOnTheScreen();
  });

  test('a recorded purchase stands, whatever the store says later', async () => {
    await open('/settings', { settings: { isPurchased: true } }, { entitlement });
    expect(screen.getByText('Hortelo is unlocked')).toBeOnTheScreen();
  });
});
