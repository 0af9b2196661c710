import { launch, testServices } from '../support/services';

const withStore = (purchase) => launch(testServices({}, { entitlement: { purchase } }));

const isPurchased = (app) => app.state().garden.settings.isPurchased;

test.each([
  ['refused', async () => false],
  ['failed', () => Promise.reject(new Error('No connection'))],
])('a purchase that is %s changes nothing', async (outcome, purchase) => {
  const app = await withStore(purchase);
  expect([await app.purchase.ask('purchase'), isPurchased(app)]).toEqual([outcome, undefined]);
});

test('a slow store is reported, and its late yes still counts', async () => {
  jest.useFakeTimers();
  const app = await withStore(() => new Promise((answer) => setTimeout(answer, 60_000, true)));
  const asked = app.purchase.ask('purchase');
  await jest.advanceTimersByTimeAsync(30_000);
  expect([await asked, isPurchased(app), app.purchase.isWaiting.getState()]).toEqual([
    'slow',
    undefined,
    false,
  ]);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(isPurchased(app)).toBe(true);
  jest.useRealTimers();
});
