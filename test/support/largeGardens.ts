import { aBed, aHarvest, carrots, rectangle, single } from './records';

const CELL_CM = 30;

const SINGLES = Object.entries({
  lettuce: 30,
  basil: 25,
  strawberry: 30,
  marigold: 20,
  chives: 20,
  kohlrabi: 20,
  fennel: 25,
  potato: 30,
  thyme: 25,
  parsley: 20,
});

function randomFrom(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Ids as long as the app's own, so that stored sizes are true. */
const uuidFrom = (random) =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(random() * 16).toString(16));

/** Ten kinds of single plants and some carrot areas, one to a cell, so nearly all have neighbours. */
function mixedPlantings(count, columns, random, fields) {
  return Array.from({ length: count }, (_, index) => {
    const place = [index % columns, Math.floor(index / columns)].map((cell) => (cell + 0.5) * CELL_CM);
    const own = { id: uuidFrom(random), ...fields };
    if (random() < 0.12) return carrots(25, 20, ...place, own);
    return single(...SINGLES[Math.floor(random() * SINGLES.length)], ...place, {
      ...own,
      rotationDeg: 15 * Math.floor(random() * 3),
    });
  });
}

const SEED = Number(process.env.SEED ?? 20270510);

/** One bed, full but for a strip along its bottom. */
export function crowdedBed(count, plantedOn) {
  const columns = Math.ceil(Math.sqrt(count * 0.85));
  const rows = Math.ceil(count / columns);
  const [width, depth] = [columns * CELL_CM, Math.ceil(rows * 1.15) * CELL_CM];
  return {
    width,
    depth,
    beds: [aBed({ vertices: rectangle(width, depth) })],
    plantings: mixedPlantings(count, columns, randomFrom(SEED), { plantedOn }),
  };
}

/** The usual garden is 6 beds over 5 years: 900 plantings and 1,800 harvests. */
export function usualGarden(times, lastYear) {
  const random = randomFrom(SEED);
  const beds = Array.from({ length: 6 * times }, (_, index) =>
    aBed({ id: uuidFrom(random), name: `Bed ${index + 1}`, vertices: rectangle(300, 120) }),
  );
  const plantings = [4, 3, 2, 1, 0].flatMap((age) =>
    beds.flatMap(({ id }) =>
      mixedPlantings(30, 10, random, {
        bedId: id,
        plantedOn: `${lastYear - age}-04-1${age}`,
        finishedOn: age ? `${lastYear - age}-10-01` : null,
      }),
    ),
  );
  const harvests = plantings.flatMap((planting) =>
    [7, 8].map((month) =>
      aHarvest(planting, {
        id: uuidFrom(random),
        date: `${planting.plantedOn.slice(0, 4)}-0${month}-${10 + Math.floor(random() * 20)}`,
        amount: 1 + Math.floor(random() * 9),
        unit: ['unit', 'g', 'kg', 'bunch'][Math.floor(random() * 4)],
      }),
    ),
  );
  return { beds, plantings, harvests, settings: { lastFrost: { month: 4, day: 20 } } };
}
