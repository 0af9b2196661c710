import { expect, test } from './support/test';

/** Tabs to a button, sees that its focus shows, and presses it. */
async function enter({ page, button }, name) {
  const target = button(name);
  for (let tabs = 0; tabs < 40 && !(await target.evaluate((element) => element.matches(':focus'))); tabs++)
    await page.keyboard.press('Tab');
  await expect(target).toBeFocused();
  await expect(target).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press('Enter');
}

test('a bed is created, planted, arranged and saved by keyboard alone', async ({ gardener, page }) => {
  await gardener.open();
  for (const name of ['Create bed', /^Side 1/]) await enter(gardener, name);
  await expect(gardener.field('Inside length')).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('200\n');
  for (const name of ['Save', 'Add plant']) await enter(gardener, name);
  await expect(gardener.button('Close')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.type('lettuce');
  for (const name of [/^Lettuce, /, 'Place on free soil', 'Done']) await enter(gardener, name);
  for (const key of [
    'Shift+ArrowDown',
    'ArrowRight',
    'r',
    'r',
    'Shift+R',
    'Control+d',
    'Control+d',
    'Control+z',
  ])
    await page.keyboard.press(key);
  await enter(gardener, 'Save');

  await expect(gardener.text('2.40 m² · 200 × 120 cm')).toBeVisible();
  await expect
    .poll(() => gardener.stored('plantings'))
    .toMatchObject([16, 46].map((x) => ({ center: { x, y: 25 }, rotationDeg: 15 })));
});

test('focus enters a dialog, stays in it when another follows, and returns', async ({ gardener, page }) => {
  await gardener.open('/', {});
  await expect(page).toHaveTitle('Your beds · Hortelo');
  for (const name of ['Options for Kitchen bed', 'Delete']) {
    await enter(gardener, name);
    await expect(gardener.dialog().locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(gardener.button('Options for Kitchen bed')).toBeFocused();
});

test('focus returns from a sheet that opens on a field', async ({ gardener, page }) => {
  await gardener.openPlan();
  for (const name of ['Place Carrot', 'Place on free soil', /^Set size/]) await enter(gardener, name);
  await expect(gardener.field('Width')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(gardener.button(/^Set size/)).toBeFocused();
});
