import { expect } from '@playwright/test';

import { fingersOn } from './fingers';
import { documentsOf } from '../../support/records';

/** Uses the app as a gardener does: by the names of its buttons, and by places in the bed, in centimetres. */
export async function gardenerOn(page) {
  const fingers = await fingersOn(page);
  const named = (role, name) => page.getByRole(role, { name, exact: true });

  async function stored(key) {
    const read = (name) => page.evaluate((item) => JSON.parse(localStorage.getItem(item)), name);
    const document = await read(key);
    if (document?.parts) return (await Promise.all(document.parts.map(read))).flatMap(({ items }) => items);
    return document?.items ?? document?.value ?? [];
  }

  /** Where a point of the open bed is on the page. */
  async function at(x, y) {
    const soil = await page.getByTestId('bed-soil').filter({ visible: true }).boundingBox();
    const { vertices } = (await stored('beds')).find(
      ({ id }) => new URL(page.url()).pathname.split('/')[2] === id,
    );
    const xs = vertices.map((corner) => corner.x);
    const pxPerCm = soil.width / (Math.max(...xs) - Math.min(...xs));
    return { x: soil.x + x * pxPerCm, y: soil.y + y * pxPerCm };
  }

  const gardener = {
    page,
    fingers,
    stored,
    at,
    /** Without a garden, it opens as a fresh install does. */
    async open(path = '/', garden = undefined) {
      if (garden) {
        await page.route('**/blank', (route) =>
          route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
        );
        await page.goto('/blank');
        await page.evaluate((documents) => Object.assign(localStorage, documents), documentsOf(garden));
      }
      await page.goto(path);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    },
    openPlan: (plantings = [], garden = {}) => gardener.open('/beds/bed', { plantings, ...garden }),
    // A dialog comes after the screen that it covers.
    button: (name) => named('button', name).last(),
    field: (name) => named('textbox', name),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    panel: () => page.getByTestId('panel').filter({ visible: true }),
    dialog: () => page.getByRole('dialog').last(),
    async press(...names) {
      for (const name of names) await gardener.button(name).tap();
    },
    /** Leaves the plan, and answers its question with a button that the plan has too. */
    async saveAndLeave(back = 'Back', save = 'Save') {
      await gardener.press(back);
      await gardener.dialog().getByRole('button', { name: save }).tap();
    },
    choose: (name) => named('radio', name).tap(),
    goToTab: (name) => named('tab', name).tap(),
    type: (name, text) => gardener.field(name).fill(text),
    tapAt: async (x, y) => fingers.tap(await at(x, y)),
    hold: async (from, to) => fingers.hold(await at(...from), await at(...to)),
    drag: async (from, to) => fingers.drag(await at(...from), await at(...to)),
    async arm(plant) {
      await gardener.press('Add plant');
      await gardener.type('Search plants', plant);
      await gardener.press(new RegExp(`^${plant}, `));
    },
    async setSide(number, text) {
      await gardener.press(new RegExp(`^Side ${number}:`));
      await gardener.type('Inside length', text);
      await gardener.press('Apply');
    },
    /** Opens a date chip and picks a day, after pressing the buttons that turn to its month. */
    async pickDay(chip, day, ...turns) {
      await gardener.press(new RegExp(`^${chip}\\s?: `), ...turns, day);
    },
    async logHarvest(amount, unit) {
      await gardener.type('Amount', amount);
      if (unit) await gardener.choose(unit);
      await gardener.press('Save');
      await expect(gardener.field('Amount')).toBeHidden();
    },
    /** Saves the plan, and returns the plantings that the device then holds. */
    async save(label = 'Save') {
      await gardener.press(label);
      await expect(gardener.button(label)).toBeDisabled();
      await expect.poll(() => stored('drafts')).toEqual([]);
      return stored('plantings');
    },
  };
  return gardener;
}
