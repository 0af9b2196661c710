import { DEV_URL } from '../../playwright.config';
import { single, tomato } from '../support/records';
import { centerOf } from './support/fingers';
import { expect, test } from './support/test';

test('acceptance check 1: a fresh install shows the empty state and Create bed', async ({ gardener }) => {
  await gardener.open();
  await expect(gardener.text('No beds yet')).toBeVisible();
  await expect(gardener.button('Create bed')).toBeInViewport();
});

test('acceptance check 2: a 200 × 100 cm rectangle shows 2.00 m²', async ({ gardener }) => {
  await gardener.open();
  await gardener.press('Create bed');
  await gardener.setSide(1, '200');
  await gardener.setSide(2, '100');
  await expect(gardener.text('2.00 m² · 200 × 100 cm')).toBeVisible();
});

test('acceptance check 3: the same bed shows 6 ft 6¾ in and 3 ft 3⅜ in', async ({ gardener }) => {
  await gardener.open('/', {});
  await gardener.press('Settings');
  await gardener.choose('Feet and inches');
  await gardener.press('Back', 'Options for Kitchen bed', 'Edit shape');
  await expect(gardener.button(/^Side 1/)).toHaveText('6 ft 6¾ in');
  await expect(gardener.button(/^Side 2/)).toHaveText('3 ft 3⅜ in');
});

test('acceptance check 4: dragging a corner of an L updates labels and area live', async ({
  gardener,
  page,
}) => {
  await gardener.open();
  await gardener.press('Create bed');
  await gardener.choose('L shape');
  const { x, y, width } = await page.getByTestId('bed-soil').boundingBox();
  const at = (cmX, cmY) => ({ x: x + (cmX * width) / 180, y: y + (cmY * width) / 180 });

  await gardener.fingers.hold(at(100, 100), at(120, 130));
  await expect(gardener.button(/^Side 3/)).toHaveText('60 cm');
  await expect(gardener.button(/^Side 4/)).toHaveText('90 cm');
  await expect(gardener.text('3.42 m² · 180 × 220 cm')).toBeVisible();
});

test('acceptance check 5: a 30 × 20 cm carrot area counts 24', async ({ gardener }) => {
  await gardener.openPlan();
  await gardener.arm('Carrot');
  await gardener.tapAt(100, 50);
  await expect(gardener.panel()).toContainText('Carrot × 24');
  await expect(gardener.panel()).toContainText('30 × 20 cm');
});

test('acceptance check 6: a bad neighbour gets a red frame with ✕, and a tap explains it', async ({
  gardener,
  page,
}) => {
  await gardener.openPlan([single('potato', 30, 50, 50)]);
  await gardener.arm('Tomato');
  await gardener.tapAt(92, 50);
  await expect(page.getByTestId('frame-bad')).toHaveAttribute('stroke', '#FF8A7A');
  await gardener.fingers.tap(await centerOf(page.getByTestId('symbol-bad')));
  await expect(gardener.dialog()).toContainText(/Potato and Tomato: poor neighbours.*blight/);
});

test('acceptance check 7: a tomato whose indoor window is open is ideal today', async ({ gardener }) => {
  await gardener.openPlan([tomato(50, 50)]);
  await gardener.press('Back');
  await gardener.goToTab('Calendar');
  await gardener.press('Set frost date', /^Last spring frost/);
  await gardener.choose('Jun');
  await gardener.choose('20');
  await gardener.press('Back');
  await expect(gardener.button('Tomato, Sow indoors · Kitchen bed')).toBeVisible();
  await gardener.goToTab('Beds');
  await expect(gardener.text('1 to sow')).toBeVisible();
});

test('acceptance check 8: the same family on a finished spot warns, and can be saved', async ({
  gardener,
  page,
}) => {
  await gardener.openPlan([single('cabbage', 45, 100, 50)]);
  await gardener.tapAt(100, 50);
  await gardener.press('Finish', 'Finish');
  await gardener.arm('Kale');
  await gardener.tapAt(100, 50);
  await gardener.fingers.tap(await centerOf(page.getByTestId('symbol-warning')));
  await expect(gardener.dialog()).toContainText(
    'same family too soonEarlier crop, until 10 May 2027: Cabbage',
  );
  await gardener.press('Close');
  expect(await gardener.save()).toHaveLength(2);
});

test('acceptance check 9: 2 kg and 500 g are 2.5 kg in the year summary', async ({ gardener, page }) => {
  await gardener.openPlan([tomato(50, 50)]);
  await gardener.tapAt(50, 50);
  await gardener.press('Harvest');
  await gardener.logHarvest('2', 'kg');
  await gardener.press('Harvest');
  await gardener.logHarvest('500', 'g');
  await gardener.press('Back');
  await gardener.goToTab('Summary');
  await expect(gardener.text('2.5 kg')).toBeVisible();
  await gardener.choose('Table');
  await expect(page.getByRole('row', { name: 'Tomato 2.5 kg 0 g' })).toBeVisible();
});

test('acceptance check 10: a planting of May to August shows as of June, read-only, but not in September', async ({
  gardener,
}) => {
  await gardener.openPlan();
  await gardener.pickDay('Planting date', '1 May 2027');
  await gardener.press('Place Lettuce');
  await gardener.tapAt(100, 50);
  await gardener.press('Done', 'More', 'Finish');
  await gardener.pickDay('End', '1 Aug 2027', ...Array(3).fill('Next month'));
  await gardener.press('Finish');
  await gardener.save();

  await gardener.press('View as of');
  await gardener.pickDay('View as of', '1 Jun 2027', 'Next month');
  await expect(gardener.text('Read-only view')).toBeVisible();
  await expect(gardener.text('Lettuce')).toBeVisible();
  await gardener.drag([100, 50], [140, 50]);
  await gardener.pickDay('View as of', /^1 Sept? 2027/, ...Array(3).fill('Next month'));
  await expect(gardener.text('Lettuce')).toBeHidden();
  await gardener.press('Back to editing');
  await expect(gardener.button('Save')).toBeDisabled();
});

test.describe(() => {
  test.use({ baseURL: DEV_URL });

  test('acceptance check 11: with photos denied, a custom plant is saved with its category icon', async ({
    gardener,
  }) => {
    await gardener.open('/beds/bed?photos=denied', {});
    await gardener.press('Add plant', 'Add your own plant');
    await gardener.type('Name', 'Shiso');
    await gardener.choose('Herb');
    await gardener.press('Choose a photo');
    await expect(gardener.page.getByText('You can allow it in the system settings.')).toBeVisible();
    await gardener.press('Save');
    await expect(gardener.panel().getByTestId('category-icon-herb')).toBeVisible();
    await expect
      .poll(() => gardener.stored('plants.custom'))
      .toMatchObject([{ names: { en: 'Shiso' }, photoUri: null }]);
  });
});

test('acceptance check 12: overlapping plantings are hatched and Save is off', async ({ gardener, page }) => {
  await gardener.openPlan();
  await gardener.arm('Lettuce');
  await gardener.tapAt(100, 50);
  await expect(gardener.button('Save')).toBeEnabled();
  await gardener.tapAt(108, 50);
  await expect(page.getByTestId('hatch')).toBeVisible();
  await expect(gardener.text('Overlaps Lettuce')).toBeVisible();
  await expect(gardener.button('Save')).toBeDisabled();
});
