import { TRANSLATIONS } from '../../../services/i18n/createI18n';
import {
  aBed,
  aCustomPlant,
  aHarvest,
  carrots,
  L_CORNERS,
  lettuce,
  single,
  tomato,
} from '../../support/records';

const APRIL = { plantedOn: '2027-04-01' };
const LAST_YEAR = { plantedOn: '2026-05-01', finishedOn: '2026-10-01' };
const [tomatoes, potato] = [tomato(30, 30, APRIL), single('potato', 30, 30, 30, LAST_YEAR)];

const GARDEN = {
  beds: [
    aBed({ shapeType: 'L', vertices: L_CORNERS }),
    aBed({ id: 'long', name: 'The long bed behind the old greenhouse' }),
  ],
  customPlants: [aCustomPlant()],
  plantings: [
    tomatoes,
    potato,
    single('basil', 25, 68, 30, APRIL),
    single('fennel', 25, 30, 70),
    single('yacon', 40, 165, 40),
    lettuce(40, 115, { plantedOn: '2027-06-01' }),
    carrots(60, 40, 40, 175, APRIL),
  ],
  harvests: [
    aHarvest(tomatoes, { amount: 1.5, note: 'Sweet and early' }),
    aHarvest(potato, { date: '2026-09-01', amount: 12, unit: 'unit' }),
  ],
};

/** The name of a button that starts with this text, whatever stands for its placeholders. */
export const like = (text) =>
  new RegExp(
    `^${text
      .replace(/[.?()+]/g, '\\$&')
      .replace(/{{.*?}}/g, '.*')
      .replace(/\s/g, '\\s')}`,
  );

/** Between them, these walks show every screen, sheet, dialog and empty state, and call `look` at each. */
const WALKS = {
  async 'first run'(
    { press, choose, goToTab, fingers, page },
    open,
    { common, settings, beds, shape, plan },
    look,
  ) {
    await open('/', { beds: [], settings: { showWelcome: true } });
    await look('no beds');
    for (const tab of ['calendar', 'journal', 'summary', 'index']) {
      await goToTab(common.tab[tab]);
      if (tab !== 'index') await look(`empty ${tab}`);
    }
    await look('first-run form', settings.welcome.setUp);
    await look('frost picker', like(settings.frost.label));
    await look('settings', common.close, common.save, settings.title);
    await press(common.back, beds.create);
    await choose(shape.type.free);
    const { x, y } = await page.getByTestId('canvas').boundingBox();
    for (const [right, down] of [
      [70, 50],
      [170, 50],
      [160, 110],
    ])
      await fingers.tap({ x: x + right, y: y + down });
    await look('sketch');
    await choose(shape.type.U);
    await look('shape');
    await look('side', like(shape.side));
    await press(common.apply, common.back);
    // The question comes a moment after Back, and has a Save of its own.
    await page.getByRole('dialog').waitFor();
    await look('leave question');
    await look('empty plan', common.save);
    await look('empty list', plan.list.title);
  },

  async plan({ press }, open, { common, plan, help, dates }, look) {
    await open('/beds/bed', GARDEN);
    await look('plan');
    await look('list', plan.list.title);
    await look('selection', /^Tomat/);
    await look('advice', plan.advice.warning);
    await look('finish', common.close, dates.finish.title);
    await look('date picker', like(`${dates.finishedOn}: `));
    await look('more', common.close, common.close, plan.more);
    await look('dates', like(dates.edit.title));
    await look('delete question', common.close, plan.more, common.delete);
    await look('nudge pad', common.cancel, plan.nudge.title, plan.nudge.left);
    await look('position', like(plan.position.edit));
    await look('moved question', common.close, common.done, common.save);
    await look('repeat', common.cancel, plan.repeat.title);
    await look('repeat settings', new RegExp(`, ${plan.repeat.gap}`));
    await press(common.close, common.cancel, plan.list.title, /× 96/);
    await look('misfit', plan.rotateRight);
    await look('size', like(plan.size.edit));
    await look('options', common.close, plan.options);
    await look('help', help.title);
    await look('history', common.close, plan.history.title);
  },

  async plants({ page }, open, { common, plan, plants }, look) {
    await open('/beds/bed', GARDEN);
    await look('picker', plan.add);
    await page.getByRole('textbox').fill('basil');
    await look('plant', like(plants.about));
    await look('filter', common.back, plants.filter.sun);
    await page.getByRole('textbox').fill('yacon');
    await look('own plant', like(plants.about), plants.form.edit);
    await page.getByRole('switch').first().tap();
    await look('own plant with errors', common.save);
    await look('plant in use', plants.remove.action);
  },

  async seasons(
    { press, choose, goToTab },
    open,
    { common, beds, calendar, journal, harvest, summary },
    look,
  ) {
    await open('/', GARDEN);
    await look('beds');
    const menu = beds.menu.replace('{{name}}', 'Kitchen bed');
    await look('bed menu', menu);
    await look('rename', beds.rename);
    await look('delete bed', common.cancel, menu, common.delete);
    await press(common.cancel);
    await goToTab(common.tab.calendar);
    await look('ideal today');
    await choose(calendar.year);
    await look('timeline');
    await goToTab(common.tab.summary);
    await look('chart');
    await choose(summary.table);
    await look('table');
    await goToTab(common.tab.journal);
    await look('journal');
    await look('bed filter', like(`${journal.bed}: `));
    await look('planting', common.close, /^Tomat. · /);
    await look('harvest', /Sweet and early/);
    await look('delete harvest', harvest.remove);
  },
};

export const WALK_NAMES = Object.keys(WALKS);

export function walk(name, gardener, { query = '', ...settings }, check) {
  const open = (path, garden) =>
    gardener.open(path + query, {
      ...garden,
      settings: { ...(garden.settings ?? { lastFrost: { month: 4, day: 20 } }), ...settings },
    });
  return WALKS[name](gardener, open, TRANSLATIONS[settings.language ?? 'en'], async (stop, ...buttons) => {
    await gardener.press(...buttons);
    await gardener.page.evaluate(() =>
      Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
    );
    await check(stop);
  });
}
