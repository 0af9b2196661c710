import { byId, groupBy, sortBy } from '../collections';
import { yearOf } from '../measures/day';
import type { Harvest, HarvestUnit } from '../model/harvest';
import type { Planting } from '../model/planting';

/** Kilograms count as grams. Nothing else converts. */
const MEASURES = ['g', 'unit', 'bunch'] as const;
export type Measure = (typeof MEASURES)[number];

const GRAMS_PER_KG = 1000;

export interface PlantTotal {
  readonly plantId: string;
  readonly measure: Measure;
  readonly amount: number;
  readonly previousAmount: number;
  /** The largest amount of this measure in either year. Each measure has a scale of its own. */
  readonly fullScale: number;
}

const measureOf = ({ unit }: Harvest): Measure => (unit === 'kg' ? 'g' : unit);

/** Amounts have at most two decimals, so they are added as whole hundredths. */
function totalIn(year: number, harvests: readonly Harvest[]): number {
  const hundredths = ({ amount, unit }: Harvest) =>
    Math.round(amount * 100) * (unit === 'kg' ? GRAMS_PER_KG : 1);
  return (
    harvests.reduce((sum, harvest) => sum + (yearOf(harvest.date) === year ? hundredths(harvest) : 0), 0) /
    100
  );
}

/** A year's totals beside those of the year before: by measure, and within each the largest first. */
export function yearSummary(
  plantings: readonly Planting[],
  harvests: readonly Harvest[],
  year: number,
): PlantTotal[] {
  const plantingsById = byId(plantings);
  const byMeasure = groupBy(
    harvests.filter(
      ({ date, plantingId }) => [year, year - 1].includes(yearOf(date)) && plantingsById.has(plantingId),
    ),
    measureOf,
  );
  return MEASURES.flatMap((measure) => {
    const byPlant = groupBy(
      byMeasure.get(measure) ?? [],
      ({ plantingId }) => plantingsById.get(plantingId)?.plantId ?? '',
    );
    const totals = [...byPlant].map(([plantId, own]) => ({
      plantId,
      measure,
      amount: totalIn(year, own),
      previousAmount: totalIn(year - 1, own),
    }));
    const fullScale = Math.max(...totals.flatMap(({ amount, previousAmount }) => [amount, previousAmount]));
    return sortBy(totals, ({ amount }) => -amount).map((total) => ({ ...total, fullScale }));
  });
}

/** Weights from a kilogram up read in kilograms. */
export const inHandyUnit = (amount: number, measure: Measure): { amount: number; unit: HarvestUnit } =>
  measure === 'g' && amount >= GRAMS_PER_KG
    ? { amount: amount / GRAMS_PER_KG, unit: 'kg' }
    : { amount, unit: measure };
