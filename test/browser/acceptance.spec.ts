import { DEV_URL } from '../../playwright.config';
import { single } from '../support/records';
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
