import { expect, test } from './support/test';

async function comeBackOn({ page }, day) {
  await page.clock.setSystemTime(`${day}T18:00:00Z`);
  await page.reload();
}

/** Hermes, the phones' JavaScript engine, has none of these. */
function removeWhatHermesLacks() {
  Reflect.deleteProperty(Array.prototype, 'toSorted');
  for (const owner of [Object, Map]) delete owner.groupBy;
  for (const name of Object.getOwnPropertyNames(Iterator.prototype)) delete Iterator.prototype[name];
  delete window.Iterator;
  const kept = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
  for (const name of Object.getOwnPropertyNames(Intl)) if (!kept.includes(name)) delete Intl[name];
}

test.describe(() => {
  test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

  test('a 4 × 8 ft bed in English and inches, through two seasons', async ({ gardener, page }) => {
    const { press, tapAt } = gardener;
    await gardener.open();
    await press('Skip', 'Create bed', /^Side 1/);
    await gardener.type('Inside length, feet', '4');
    await press('Apply', /^Side 2/);
    await gardener.type('Inside length, feet', '8');
    await press('Apply', 'Save', 'Place Tomato');
    await expect(gardener.text('32.00 ft² · 4 ft × 8 ft')).toBeVisible();
    await tapAt(10, 10);
    await press('Done', 'Repeat', 'Apply');
    expect(await gardener.save()).toHaveLength(4);

    await comeBackOn(gardener, '2027-09-20');
    await tapAt(25, 25);
    await press('More', 'Select all of this plant', 'Harvest');
    await gardener.logHarvest('40');
    await press('Finish', 'Finish');
    await gardener.save();

    await comeBackOn(gardener, '2028-05-15');
    await gardener.arm('Potato');
    await tapAt(25, 75);
    await expect(page.getByTestId('symbol-warning')).toBeVisible();
    await gardener.drag([25, 75], [95, 75]);
    await expect(page.getByTestId('symbol-warning')).toBeHidden();
    await gardener.saveAndLeave();
    await gardener.goToTab('Journal');
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([
      'May 15, 2028',
      'Sep 20, 2027',
      'May 10, 2027',
    ]);
    await press('Year: All years');
    await gardener.choose('2028');
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['May 15, 2028']);
  });
});

test.describe(() => {
  test.use({ locale: 'de-DE', viewport: { width: 1180, height: 820 } });

  test('an L bed in German on a tablet, through two seasons', async ({ gardener, page }) => {
    const { press, type, tapAt } = gardener;
    async function growCarrots(place, kg) {
      await type('Pflanzen suchen', 'karotte');
      await press(/^Möhre, /);
      await tapAt(...place);
      await press('Vierteldrehung', 'Mehr', 'Ernten', 'Speichern und weiter');
      await type('Menge', kg);
      await gardener.choose('kg');
      await press('Speichern', 'Beenden', 'Beenden');
      await gardener.save('Speichern');
    }
    await gardener.open();
    await press('Beet anlegen');
    await gardener.choose('L-Form');
    await type('Name des Beets', 'Küchenbeet');
    await press('Speichern');
    await expect(gardener.text('3,00 m² · 180 × 220 cm')).toBeVisible();
    await growCarrots([50, 170], '1,25');
    await comeBackOn(gardener, '2028-07-01');
    await growCarrots([140, 50], '2');
    await press('Zurück');
    await gardener.goToTab('Bilanz');
    await expect(page.getByRole('img', { name: 'Möhre, 2028: 2 kg, 2027: 1,25 kg' })).toBeVisible();
  });
});

test.describe(() => {
  test.use({ locale: 'es-CL', timezoneId: 'America/Santiago', now: '2027-08-05T15:00:00Z' });

  test('a free outline in Spanish with a September frost, through two seasons, without what Hermes lacks', async ({
    gardener,
    page,
  }) => {
    const { press, goToTab } = gardener;
    await page.addInitScript(removeWhatHermesLacks);
    await gardener.open();
    await press('Configurar');
    await gardener.choose('Sur');
    await press(/^Última helada/);
    await gardener.choose('15');
    await expect(gardener.text('15 de septiembre')).toBeVisible();
    await press('Guardar', 'Crear bancal');
    await gardener.choose('Libre');
    for (const [x, y] of [
      [80, 280],
      [280, 280],
      [310, 420],
      [80, 460],
      [80, 280],
    ])
      await gardener.fingers.tap({ x, y });
    await press('Guardar', 'Colocar Tomate', 'Colocar en un hueco libre', 'Listo', 'Duplicar');
    await gardener.drag([75, 25], [120, 80]);
    await gardener.saveAndLeave('Atrás', 'Guardar');
    await goToTab('Calendario');
    await expect(gardener.button('Tomate, Sembrar en semillero · Bancal 1')).toBeVisible();

    await comeBackOn(gardener, '2028-01-20');
    await expect(gardener.button('Tomate, Cosechar · Bancal 1')).toBeVisible();
    await goToTab('Diario');
    await press(/^Tomate × 2/, 'Anotar cosecha');
    await gardener.type('Cantidad', '12');
    await press('Guardar');
    await expect(gardener.text('12 unidades')).toBeVisible();
    await press('Ver en el plano', 'Finalizar', 'Finalizar');
    await gardener.save('Guardar');

    await comeBackOn(gardener, '2028-10-01');
    await press(
      'Colocar Lechuga',
      'Colocar en un hueco libre',
      'Ver historial',
      'Cambio anterior',
      'Cambio anterior',
    );
    await expect(gardener.panel()).toContainText('2 plantas');
  });
});
