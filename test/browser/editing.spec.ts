import { aBed, carrots, lettuce } from '../support/records';
import { centerOf } from './support/fingers';
import { expect, test } from './support/test';

const centers = (plantings) => plantings.map(({ center }) => [Math.round(center.x), Math.round(center.y)]);

const ROW = [15, 45, 75, 105, 135, 165];

test('a wobbly tap selects without moving', async ({ gardener }) => {
  await gardener.openPlan([lettuce(100, 50)]);
  const { x, y } = await gardener.at(100, 50);
  await gardener.fingers.drag({ x, y }, { x: x + 3, y });
  await expect(gardener.button('Duplicate')).toBeVisible();
  await expect(gardener.button('Undo')).toBeDisabled();
});

test('a drag shows hatching and distances as it goes, and snaps into a corner', async ({
  gardener,
  page,
}) => {
  await gardener.openPlan([lettuce(160, 60), lettuce(100, 50)]);
  await gardener.hold([160, 60], [105, 55]);
  await expect(page.getByTestId('hatch')).toHaveCount(2);
  await gardener.fingers.move(await gardener.at(40, 30));
  await expect(page.getByTestId('hatch')).toHaveCount(0);
  await expect(page.getByTestId('readout')).toHaveText(['25 cm', '15 cm']);
  await gardener.fingers.move(await gardener.at(18, 17));
  await gardener.fingers.up();
  expect(centers(await gardener.save())[0]).toEqual([15, 15]);
});

const INTERRUPTIONS = {
  'a second finger': async ({ fingers, at }) => fingers.down(await at(120, 50), await at(180, 80)),
  Escape: ({ page }) => page.keyboard.press('Escape'),
  'a system cancel': async ({ fingers, at }) => [
    await fingers.cancel(),
    await fingers.down(await at(180, 80)),
  ],
  'leaving the window': ({ page }) => page.evaluate(() => window.dispatchEvent(new Event('blur'))),
};
for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`${name} puts a drag back, and the next tap works`, async ({ gardener }) => {
    await gardener.openPlan([lettuce(50, 50)]);
    await gardener.hold([50, 50], [120, 50]);
    await interrupt(gardener);
    await gardener.fingers.up();
    await gardener.tapAt(50, 50);
    await expect(gardener.button('Duplicate')).toBeVisible();
    await expect(gardener.button('Undo')).toBeDisabled();
  });
}

test('Duplicate pressed during a drag is ignored, and the drag ends normally', async ({ gardener }) => {
  await gardener.openPlan([lettuce(50, 50)]);
  await gardener.tapAt(50, 50);
  const onButton = { ...(await centerOf(gardener.button('Duplicate'))), id: 1 };
  await gardener.hold([50, 50], [140, 50]);
  await gardener.fingers.down(await gardener.at(140, 50), onButton);
  await gardener.fingers.up(onButton);
  await gardener.fingers.up();
  expect(centers(await gardener.save())).toEqual([[140, 50]]);
});

test('a pinch zooms and places nothing, and Fit to screen comes back', async ({ gardener, page }) => {
  await gardener.openPlan([lettuce(80, 50)]);
  await gardener.arm('Basil');
  const soilWidth = async () => Math.round((await page.getByTestId('bed-soil').boundingBox()).width);
  const fitted = await soilWidth();
  const [first, second, spread] = [
    await gardener.at(80, 50),
    await gardener.at(120, 50),
    await gardener.at(160, 50),
  ];
  await gardener.fingers.down(first, second);
  await gardener.fingers.move(first, spread);
  await gardener.fingers.up();
  await expect.poll(soilWidth).toBe(2 * fitted);
  await expect(gardener.button('Undo')).toBeDisabled();
  await gardener.press('Fit to screen');
  await expect.poll(soilWidth).toBe(fitted);
});

test('a boxed group moves in one gesture and turns in one tap', async ({ gardener }) => {
  await gardener.openPlan(ROW.map((x) => lettuce(x, 15)));
  await gardener.press('Select several');
  await gardener.drag([195, 60], [5, 5]);
  await expect(gardener.panel()).toContainText('Lettuce × 6');
  await gardener.drag([75, 15], [75, 35]);
  await gardener.press('Quarter turn');
  await expect(gardener.button('Save')).toBeDisabled();
  await gardener.press('Undo');
  expect(centers(await gardener.save())).toEqual(ROW.map((x) => [x, 35]));
});

test('an area is resized and turned by its handles, and sized by typing', async ({ gardener, page }) => {
  await gardener.openPlan([carrots(30, 20, 100, 50)]);
  await gardener.tapAt(100, 50);
  const pxPerCm = (await gardener.at(1, 0)).x - (await gardener.at(0, 0)).x;
  const edge = await centerOf(page.getByTestId('resize-handle 1 0'));
  await gardener.fingers.drag(edge, { x: edge.x + 19 * pxPerCm, y: edge.y });
  await expect(gardener.panel()).toContainText('Carrot × 40');

  await gardener.fingers.hold(await centerOf(page.getByTestId('rotate-handle')), await gardener.at(140, 20));
  await expect(page.getByTestId('readout')).toHaveText('45°');
  await gardener.fingers.up();

  await gardener.press(/^Set size/);
  await gardener.type('Width', '4');
  await gardener.press('Apply');
  await expect(gardener.dialog()).toContainText('Enter a value from 5 cm');
  await gardener.type('Width', '62,5');
  await gardener.press('Apply');
  expect(await gardener.save()).toMatchObject([{ count: 50, rotationDeg: 45 }]);
});

test('Duplicate lays a row and goes on to the next', async ({ gardener }) => {
  await gardener.openPlan([lettuce(15, 15)]);
  await gardener.tapAt(15, 15);
  await gardener.press(...Array(6).fill('Duplicate'));
  expect(centers(await gardener.save())).toEqual([...ROW.map((x) => [x, 15]), [165, 45]]);
});

test('from one placed lettuce, a full row takes three taps and a filled bed four', async ({ gardener }) => {
  await gardener.openPlan();
  await gardener.press('Place Lettuce');
  await gardener.tapAt(5, 5);
  await gardener.press('Done', 'Repeat', 'Apply');
  await expect(gardener.panel()).toContainText('Lettuce × 6');

  await gardener.press('Undo', 'Repeat');
  await gardener.choose('Fill in squares');
  await expect(gardener.panel()).toContainText('17 copies');
  await gardener.press('Apply');
  expect(await gardener.save()).toHaveLength(18);
});

test('a held nudge repeats, and is one undo step', async ({ gardener }) => {
  await gardener.openPlan([lettuce(20, 50)]);
  await gardener.tapAt(20, 50);
  await gardener.press('Nudge');
  await gardener.fingers.down(await centerOf(gardener.button('Move right')));
  await expect(gardener.panel()).toContainText(/Lettuce([3-9]\d|\d{3}) cm from the left/);
  await gardener.fingers.up();
  await gardener.press('Undo');
  await expect(gardener.panel()).toContainText('Lettuce20 cm from the left');
  await expect(gardener.button('Undo')).toBeDisabled();
});

test('a mouse adds with Shift, copies with Alt and zooms with its wheel', async ({ gardener, page }) => {
  await gardener.openPlan([lettuce(15, 15), lettuce(45, 15)]);
  const moveTo = async (...place) =>
    page.mouse.move(...Object.values(await gardener.at(...place)), { steps: 3 });
  async function dragWith(key, from, to) {
    await page.keyboard.down(key);
    await moveTo(...from);
    await page.mouse.down();
    await moveTo(...to);
    await page.mouse.up();
    await page.keyboard.up(key);
  }
  await dragWith('Shift', [80, 50], [5, 5]);
  await dragWith('Alt', [15, 15], [15, 84]);
  expect(centers(await gardener.save()).slice(2)).toEqual([
    [15, 85],
    [45, 85],
  ]);

  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, -400);
  await expect
    .poll(async () => (await page.getByTestId('bed-soil').boundingBox()).width)
    .toBeGreaterThan(500);
});

test('keys do nothing to the plan while a field is typed in', async ({ gardener, page }) => {
  await page.setViewportSize({ width: 1200, height: 800 });
  await gardener.openPlan([lettuce(100, 50)]);
  await gardener.tapAt(100, 50);
  await gardener.field('Search plants').pressSequentially('carr');
  for (const key of ['Backspace', 'ArrowLeft', 'Delete']) await page.keyboard.press(key);
  await expect(gardener.field('Search plants')).toHaveValue('ca');
  await expect(gardener.button('Undo')).toBeDisabled();

  await gardener.tapAt(100, 50);
  await page.keyboard.press('r');
  await expect(gardener.panel()).toContainText('30 cm · 15°');
});

test('a screen reader edits without a drag, and hears each result', async ({ gardener, page }) => {
  await gardener.openPlan([lettuce(15, 15)]);
  const heard = page.getByTestId('announcement');
  await gardener.press('List of plantings', /^Lettuce, 15 cm/, 'Duplicate');
  await expect(heard).toHaveText('Lettuce. 45 cm from the left, 15 cm from the top. 30 cm · 0° · fits');
  await gardener.press('Nudge', 'Move left');
  await expect(heard).toContainText('does not fit. Overlaps Lettuce');
  await gardener.press(/^Set position/);
  await gardener.type('From the left wall', '120');
  await gardener.press('Apply');
  await expect(heard).toContainText('120 cm from the left');
});

test('a copy is pasted into another bed', async ({ gardener }) => {
  await gardener.openPlan([lettuce(15, 15)], { beds: [aBed(), aBed({ id: 'other', name: 'Salad bed' })] });
  await gardener.tapAt(15, 15);
  await gardener.press('More', 'Copy', 'Back', /^Salad bed/, 'Plan options', 'Paste');
  expect((await gardener.save()).map(({ bedId }) => bedId)).toEqual(['bed', 'other']);
});

test('draft, selection, zoom and typed text survive turning and unfolding', async ({ gardener, page }) => {
  await gardener.openPlan([carrots(30, 20, 100, 50)]);
  await gardener.tapAt(100, 50);
  await gardener.press('Rotate right');
  await page.keyboard.press('+');
  await gardener.press(/^Set size/);
  await gardener.type('Width', '45');
  const { width } = await page.getByTestId('bed-soil').boundingBox();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(gardener.field('Width')).toHaveValue('45');
  await page.setViewportSize({ width: 820, height: 1180 });
  await gardener.press('Apply');
  await expect(gardener.panel()).toContainText('45 × 20 cm · 15°');
  expect((await page.getByTestId('bed-soil').boundingBox()).width).toBeCloseTo(width, 0);
});
