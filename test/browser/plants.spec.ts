import { aCustomPlant, single, tomato } from '../support/records';
import { centerOf } from './support/fingers';
import { expect, test } from './support/test';

test('frames follow a drag, which may start on a symbol', async ({ gardener, page }) => {
  await gardener.openPlan([tomato(50, 50), single('basil', 25, 87.5, 50), single('fennel', 25, 170, 50)]);
  const symbol = await centerOf(page.getByTestId('symbol-good'));
  await gardener.fingers.drag({ x: symbol.x + 5, y: symbol.y }, await gardener.at(120, 15));
  await expect(page.getByTestId('frame-good')).toHaveCount(0);

  await gardener.hold([170, 50], [92, 60]);
  await expect(page.getByTestId('frame-bad')).toHaveCount(2);
  await gardener.fingers.up();
  await expect(gardener.button('Poor neighbours: Tomato')).toBeVisible();
  await expect(page.getByTestId('announcement')).toContainText('Poor neighbours: Tomato');
});

test('the picker gives its reasons, filters, and is as it was after a look at a plant', async ({
  gardener,
}) => {
  await gardener.openPlan([tomato(50, 50)], { settings: { lastFrost: { month: 5, day: 1 } } });
  await gardener.press('Add plant', 'Category');
  await gardener.choose('Herb');
  await expect(gardener.button('Basil, 25 cm · likes Tomato')).toBeVisible();
  await gardener.type('Search plants', 'FENNEL');
  await gardener.press('Show all plants');
  await gardener.type('Search plants', 'FENNEL');
  await gardener.press('About Fennel', 'Add to favourites');
  await expect(gardener.text('Carrot family')).toBeVisible();
  await gardener.press('Back');
  await expect(gardener.button('Fennel, 25 cm · dislikes Tomato')).toBeVisible();
  expect((await gardener.stored('settings')).favouritePlantIds).toEqual(['fennel']);
});

test('a picked photo is shrunk, shows on the plan, and is there after a reload', async ({
  gardener,
  page,
}) => {
  await gardener.openPlan();
  await gardener.press('Add plant');
  await gardener.type('Search plants', 'Oca');
  await gardener.press('Add your own plant');
  const chooser = page.waitForEvent('filechooser');
  await gardener.press('Choose a photo');
  await (await chooser).setFiles('assets/icon.png');
  await expect(gardener.button('Remove photo')).toBeVisible();
  await gardener.press('Save', 'Place on free soil');
  await gardener.save();

  await page.reload();
  const photo = page.getByTestId('canvas').getByTestId('plant-photo').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 384);
});

test('a plant in use is deleted only once its plantings are finished, and is kept for history', async ({
  gardener,
  page,
}) => {
  const customPlants = [aCustomPlant({ photoUri: 'missing.jpg' })];
  await gardener.openPlan([single('yacon', 40, 50, 50, { plantedOn: '2027-04-01' })], { customPlants });
  await expect(page.getByTestId('canvas').getByTestId('category-icon-vegetable')).toBeVisible();
  await gardener.tapAt(50, 50);
  await gardener.press('More', 'Plant details', 'Edit plant', 'Delete plant');
  await expect(gardener.dialog()).toContainText('“Yacón” is still in use');
  await gardener.press('Finish plantings', 'Delete', 'Add plant');
  await gardener.type('Search plants', 'yacon');
  await expect(gardener.text('No plant matches.')).toBeVisible();
  expect(await gardener.stored('plants.custom')).toMatchObject([{ id: 'yacon', isDeleted: true }]);
  expect(await gardener.stored('plantings')).toMatchObject([{ finishedOn: '2027-05-10' }]);
});
