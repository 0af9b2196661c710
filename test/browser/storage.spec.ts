import { lettuce } from '../support/records';
import { gardenerOn } from './support/gardener';
import { expect, test } from './support/test';

test('a second tab cannot erase what the first one saved', async ({ gardener, context }) => {
  await gardener.openPlan();
  const other = await gardenerOn(await context.newPage());
  await other.open('/beds/bed');

  await gardener.arm('Tomato');
  await gardener.tapAt(40, 50);
  await gardener.save();
  await other.arm('Basil');
  await other.tapAt(150, 50);
  expect((await other.save()).map(({ plantId }) => plantId)).toEqual(['tomato', 'basil']);
  await expect(gardener.page.getByTestId('canvas')).toContainText('Basil');
});

test('a damaged document comes back from its spare copy', async ({ gardener, page }) => {
  await gardener.openPlan();
  await gardener.press('Place Lettuce', 'Place on free soil', 'Save');
  await expect(gardener.text('Saved')).toBeVisible();
  await page.evaluate(() => localStorage.setItem('plantings', '{"version":1,"it'));
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('restored from the spare copy: plantings');
  await expect.poll(() => gardener.stored('plantings').catch(() => [])).toHaveLength(1);
});

test('a full browser store is a failed write, which Retry makes good', async ({ gardener, page }) => {
  await gardener.openPlan();
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {}
    }
  });
  await gardener.press('Place Lettuce', 'Place on free soil', 'Save');
  await expect(page.getByRole('alert')).toContainText('Not saved yet');
  await page.evaluate(() => localStorage.removeItem('filler'));
  await gardener.press('Retry');
  await expect.poll(() => gardener.stored('plantings')).toHaveLength(1);
});

test('a link to something deleted shows the way back', async ({ gardener }) => {
  for (const path of [
    '/beds/gone',
    '/beds/gone/shape',
    '/plants/gone',
    '/harvests/gone',
    '/plantings/gone',
    '/nowhere',
  ]) {
    await gardener.open(path);
    await gardener.press('Go to your beds');
    await expect(gardener.text('No beds yet')).toBeVisible();
  }
});

test.describe(() => {
  test.use({ expectedError: /Broken on purpose/ });

  test('a rendering error shows the way back', async ({ gardener, page }) => {
    await gardener.open('/', { plantings: [lettuce(50, 50)] });
    await page.evaluate(() => {
      Intl.DateTimeFormat = function () {
        throw new Error('Broken on purpose');
      };
    });
    await gardener.goToTab('Journal');
    await expect(gardener.text('Something went wrong')).toBeVisible();
    await gardener.press('Go to your beds', /^Kitchen bed/, /^Planting date/, 'Go to your beds');
    await expect(gardener.button('Create bed')).toBeVisible();
  });
});
