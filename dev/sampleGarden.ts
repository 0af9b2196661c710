import { catalogueWith } from '@/services/catalogue/catalogue';
import { addDays, addMonths, toDate, type Day } from '@/services/measures/day';
import type { Bed } from '@/services/model/bed';
import type { Harvest } from '@/services/model/harvest';
import type { Planting } from '@/services/model/planting';
import type { Settings } from '@/services/model/settings';
import { templateOutline } from '@/services/outline/templates';
import { createPlanting, resizeArea } from '@/services/plan/edits';

import { SAMPLE_BEDS, type Crop } from './sampleBeds';

/** The sample's last frost is always this long ago, so that it is late spring on whatever day it is opened. */
const DAYS_SINCE_FROST = 30;

export function sampleGarden(today: Day) {
  const frost = addDays(today, -DAYS_SINCE_FROST);
  const plantings: Planting[] = [];
  const harvests: Harvest[] = [];
  let lastId = 0;
  const newId = () => `sample-${++lastId}`;

  function grow({ plantId, at, size, crop }: Crop, bedId: string, yearsAgo: number) {
    const plant = catalogueWith([]).get(plantId);
    const weeksOn = (weeks: number) => addDays(addMonths(frost, -12 * yearsAgo), 7 * weeks);
    const { transplant, sowDirect, harvest } = plant.periods;
    const plantingDate = weeksOn((transplant ?? sowDirect)?.startWeek ?? 0);
    const finishedOn = yearsAgo ? weeksOn(Math.min(harvest?.endWeek ?? 24, 24)) : null;
    for (const [x, y] of at) {
      const placed = createPlanting(
        plant,
        { x, y },
        { width: 100, depth: 100 },
        { bedId, plantingDate, newId },
      );
      const sized = size ? resizeArea(placed, { width: size[0], depth: size[1] }, { x: 0, y: 0 }) : placed;
      plantings.push({ ...sized, finishedOn });
    }

    const plantingId = plantings.at(-1)?.id;
    if (!crop || !harvest || !plantingId) return;
    for (const picking of [0, 1, 2]) {
      const date = weeksOn(harvest.startWeek + picking);
      if (date <= today)
        harvests.push({
          id: newId(),
          plantingId,
          date,
          amount: crop[0] * (picking + 1),
          unit: crop[1],
          note: null,
        });
    }
  }

  const beds = SAMPLE_BEDS.map(({ id, name, shape, seasons }): Bed => {
    seasons.forEach((crops, yearsAgo) => crops.forEach((crop) => grow(crop, id, yearsAgo)));
    return { id, name, ...templateOutline(shape, 'metric'), createdAt: addMonths(frost, -27) };
  });
  const lastFrost = { month: toDate(frost).getMonth() + 1, day: toDate(frost).getDate() };
  const settings: Settings = {
    language: 'system',
    units: 'metric',
    theme: 'system',
    hemisphere: lastFrost.month > 6 ? 'S' : 'N',
    lastFrost,
  };
  return { settings, beds, plantings, harvests };
}
