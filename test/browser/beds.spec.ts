import { aHarvest, lettuce, rectangle } from '../support/records';
import { expect, test } from './support/test';

test('a new bed and its first plant are there after a reload', async ({ gardener, page }) => {
  await gardener.open();
  await gardener.press('Create bed');
  await gardener.setSide(1, '200,5');
  await gardener.press('Save', 'Place Tomato');
  await gardener.tapAt(5, 5);
  expect(await gardener.save()).toMatchObject([{ plantId: 'tomato', center: { x: 25, y: 25 } }]);

  await page.reload();
  await gardener.press('Back');
  await expect(gardener.button('Bed 1, 2.41 m² · 1 plant')).toBeVisible();
});

test('a name stays text, and deleting says what goes with the bed', async ({ gardener }) => {
  const planting = lettuce(50, 50);
  const name = '<b>{{x}} $t(a)</b>';
  await gardener.open('/', { plantings: [planting], harvests: [aHarvest(planting), aHarvest(planting)] });
  await gardener.press('Options for Kitchen bed', 'Rename');
  await gardener.type('Bed name', name);
  await gardener.press('Save', `Options for ${name}`, 'Delete');
  await expect(gardener.dialog()).toContainText(`Delete “${name}”?1 planting, 2 harvests`);
  await gardener.press('Delete');
  await expect(gardener.text('No beds yet')).toBeVisible();
  await expect.poll(() => gardener.stored('harvests')).toEqual([]);
});

test('a sketch that crosses itself is refused with its cause, and stays', async ({ gardener }) => {
  await gardener.open('/beds/new');
  await gardener.choose('Free');
  const tap = (x, y) => gardener.fingers.tap({ x, y });
  await tap(100, 300);
  await tap(300, 300);
  await tap(300, 500);
  await tap(200, 220);
  await expect(gardener.text('The outline would cross itself.')).toBeVisible();
  await expect(gardener.button('Save')).toBeDisabled();
  await tap(100, 300);
  await expect(gardener.button(/^Side 3/)).toBeVisible();
  await expect(gardener.button('Save')).toBeEnabled();
});

test('a planted bed that shrinks is fixed on the plan, and both are saved together', async ({ gardener }) => {
  await gardener.openPlan([lettuce(180, 50)]);
  await gardener.press('Edit shape');
  await gardener.setSide(1, '150');
  await expect(gardener.text('1 planting no longer fits.')).toBeVisible();
  await expect(gardener.button('Save')).toBeDisabled();

  await gardener.press('Fix on the plan', 'Make it fit');
  expect((await gardener.stored('beds'))[0].vertices).toEqual(rectangle(200, 100));
  expect(await gardener.save()).toMatchObject([{ center: { x: 135, y: 50 } }]);
  expect((await gardener.stored('beds'))[0].vertices).toEqual(rectangle(150, 100));
});

test('leaving a plan with changes asks, and a killed app reopens on the draft', async ({
  gardener,
  page,
}) => {
  await gardener.openPlan();
  await gardener.press('Place Lettuce', 'Place on free soil', 'Back', 'Keep editing');
  await expect.poll(() => gardener.stored('drafts')).toHaveLength(1);

  await page.goto('/');
  await expect(gardener.button('Save')).toBeEnabled();
  await gardener.press('Back', 'Discard');
  await gardener.press('Kitchen bed, 2.00 m² · 0 plants', 'Place Lettuce', 'Place on free soil');
  await gardener.saveAndLeave();
  await expect(gardener.button('Kitchen bed, 2.00 m² · 1 plant')).toBeVisible();
});

test('first-run choices apply at once, and saving removes the welcome card', async ({ gardener, page }) => {
  await gardener.open();
  await gardener.press('Set up');
  await gardener.choose('Deutsch');
  await gardener.press('Speichern');
  await page.reload();
  await expect(gardener.text('Noch keine Beete')).toBeVisible();
  await expect(gardener.button('Einrichten')).toBeHidden();
});

test('lengths that are typed but not applied are not lost', async ({ gardener }) => {
  await gardener.open('/beds/new');
  await gardener.press(/^Side 1/);
  await gardener.type('Inside length', '200');
  await gardener.press(/^Side 2/);
  await gardener.type('Inside length', '1o0');
  await gardener.press('Save');
  await expect(gardener.text('Enter a length from 10 cm to 2000 cm.')).toBeVisible();
  await gardener.type('Inside length', '100');
  await gardener.press('Save');
  await expect.poll(() => gardener.stored('beds')).toMatchObject([{ vertices: rectangle(200, 100) }]);
});

test('the browser’s Back button asks too, each time', async ({ gardener, page }) => {
  await gardener.open('/', {});
  await gardener.press(/^Kitchen bed/, 'Edit shape');
  await gardener.setSide(1, '300');
  for (const answer of ['Keep editing', 'Discard']) {
    const { currentIndex, entries } = await gardener.fingers.session.send('Page.getNavigationHistory');
    await gardener.fingers.session.send('Page.navigateToHistoryEntry', {
      entryId: entries[currentIndex - 1].id,
    });
    await gardener.press(answer);
  }
  await expect(page).toHaveURL('/beds/bed');
  await expect(gardener.text('2.00 m² · 200 × 100 cm')).toBeVisible();
});
