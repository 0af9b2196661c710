import { DEV_URL } from '../../playwright.config';
import { aHarvest, lettuce, single } from '../support/records';
import { expect, test } from './support/test';

test('a harvest survives undo and Save until its deletion is confirmed', async ({ gardener }) => {
  await gardener.openPlan();
  await gardener.press('Place Lettuce', 'Place on free soil', 'Done', 'More', 'Harvest', 'Save and go on');
  await gardener.logHarvest('2');
  await gardener.press('Undo', 'Save');
  await expect(gardener.dialog()).toContainText('1 harvest goes with it');
  await gardener.press('Cancel');
  expect(await gardener.stored('harvests')).toHaveLength(1);
  await gardener.press('Save', 'Delete');
  await expect.poll(() => gardener.stored('harvests')).toEqual([]);
});

test('leaving with a moved, established planting asks how to take it, and then leaves', async ({
  gardener,
}) => {
  await gardener.openPlan([single('thyme', 25, 30, 50, { plantedOn: '2027-03-01' })]);
  await gardener.drag([30, 50], [150, 50]);
  await gardener.saveAndLeave();
  await gardener.press('Moved in the garden');
  await gardener.goToTab('Journal');
  await expect(gardener.page.getByRole('button', { name: /^Thyme/ })).toHaveCount(1);
  expect(await gardener.stored('plantings')).toMatchObject([{ center: { x: 30 } }, { center: { x: 150 } }]);
});

test('a finished planting is given a late harvest from the journal, which is then corrected and deleted', async ({
  gardener,
  page,
}) => {
  const planting = lettuce(50, 50, { plantedOn: '2027-03-01', finishedOn: '2027-05-01' });
  await gardener.open('/journal', {
    plantings: [planting],
    harvests: [aHarvest(planting, { date: '2027-04-20', unit: 'bunch' })],
  });
  await gardener.press(/^Lettuce, Finished/, 'Log a harvest');
  await expect(page.getByRole('radio', { name: 'Bunches' })).toBeChecked();
  await gardener.pickDay('Date', '5 May 2027');
  await expect(page.getByRole('alert')).toContainText('outside the planting’s dates (1 Mar – 1 May 2027)');
  await gardener.press('Change dates', 'Apply');
  await gardener.logHarvest('1,5');

  await gardener.press('1.5 bunches, 5 May 2027');
  await gardener.logHarvest('3');
  await gardener.press('3 bunches, 5 May 2027', 'Delete harvest', 'Delete');
  await expect(gardener.text('1 harvest')).toBeVisible();
  await gardener.press('Show on the plan');
  await expect(gardener.button('Planting date: 4 May')).toBeVisible();
  await expect(gardener.button('Duplicate')).toBeVisible();
});

test('one planting of a journal line is deleted alone', async ({ gardener }) => {
  await gardener.open('/journal', { plantings: [lettuce(20, 50), lettuce(60, 50), lettuce(100, 50)] });
  await gardener.press(/^Lettuce × 3/, /60 cm from the left/, 'Delete');
  await gardener.dialog().getByRole('button', { name: 'Delete' }).tap();
  await expect(gardener.button('Lettuce × 2, Planted · Kitchen bed')).toBeVisible();
});

test('the scrubber goes back to before the first planting, and leaves the draft alone', async ({
  gardener,
  page,
}) => {
  await gardener.openPlan([lettuce(50, 50, { plantedOn: '2027-03-01' })]);
  await gardener.tapAt(50, 50);
  await gardener.press('Duplicate', 'Clear selection', 'View as of');
  await expect(gardener.panel()).toContainText('2 plants');
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await gardener.fingers.drag({ x: x + 0.8 * width, y: y + height / 2 }, { x: x + 2, y: y + height / 2 });
  await expect(gardener.panel()).toContainText('0 plants');
  await gardener.button('Back to editing').press('Enter');
  expect(await gardener.save()).toHaveLength(2);
});

test.describe('in Los Angeles on 31 December at 18:00', () => {
  test.use({ timezoneId: 'America/Los_Angeles', now: '2027-12-31T18:00:00-08:00' });

  test('a harvest is of that day and year, and the day moves on when the app returns', async ({
    gardener,
    page,
  }) => {
    await gardener.open('/journal', { plantings: [lettuce(50, 50)] });
    await gardener.press(/^Lettuce/, 'Log a harvest');
    await gardener.logHarvest('2');
    await gardener.press('Back');
    await gardener.goToTab('Summary');
    await expect(page.getByRole('img', { name: 'Lettuce, 2027: 2 units' })).toBeVisible();
    expect(await gardener.stored('harvests')).toMatchObject([{ date: '2027-12-31' }]);

    await page.clock.setSystemTime('2028-01-01T07:00:00-08:00');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(gardener.button('Year: 2028')).toBeVisible();
  });
});

test.describe('the demo', () => {
  test.use({ baseURL: DEV_URL });

  test('shows three beds, and leaves the gardener’s own data alone', async ({ gardener, page }) => {
    await gardener.open('/?demo', { beds: [] });
    const before = await page.evaluate(() => ({ ...localStorage }));
    await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(3);
    await gardener.press('Options for Kitchen bed', 'Delete', 'Delete');
    await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(2);
    expect(await page.evaluate(() => ({ ...localStorage }))).toEqual(before);
  });
});
