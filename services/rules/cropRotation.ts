import { footprintOf } from './footprint';
import type { Ground } from './ground';
import type { Moves } from './moves';
import type { Catalogue } from '../catalogue/catalogue';
import { overlaps } from '../geometry/footprint';
import { addMonths, type Day } from '../measures/day';
import { UNKNOWN_FAMILY, type Plant } from '../model/plant';
import type { Planting } from '../model/planting';

const RULES = [
  {
    kind: 'family',
    restMonths: 36,
    applies: (a: Plant, b: Plant) => a.family === b.family && a.family !== UNKNOWN_FAMILY,
  },
  {
    kind: 'feeder',
    restMonths: 12,
    applies: (a: Plant, b: Plant) => a.nutrientDemand === 'high' && b.nutrientDemand === 'high',
  },
] as const;

export interface CropRotationWarning {
  readonly kind: (typeof RULES)[number]['kind'];
  readonly planting: Planting;
  readonly earlier: Planting;
  readonly finishedOn: Day;
}

interface Context {
  readonly ground: Ground;
  readonly catalogue: Catalogue;
  readonly moves: Moves;
}

/** `startsOn` is the day on which the planting takes this spot. */
export function cropRotationWarnings(
  planting: Planting,
  startsOn: Day,
  { ground, catalogue, moves }: Context,
): CropRotationWarning[] {
  const footprint = footprintOf(planting);
  const plant = catalogue.get(planting.plantId);
  const wasMovedOn = (day: Day) =>
    moves.recordsOf(planting).some(({ movedFromId, plantedOn }) => movedFromId && plantedOn === day);

  return ground.within(footprint.box).flatMap(({ planting: earlier }) => {
    const { finishedOn } = earlier;
    if (
      !finishedOn ||
      finishedOn > startsOn ||
      earlier.id === planting.id ||
      !overlaps(footprint, footprintOf(earlier))
    )
      return [];
    // Plantings that were moved together do not follow each other, or themselves.
    if (moves.nextOf(earlier) && wasMovedOn(finishedOn)) return [];
    const broken = RULES.filter(
      ({ applies, restMonths }) =>
        applies(plant, catalogue.get(earlier.plantId)) && startsOn <= addMonths(finishedOn, restMonths),
    );
    return broken.map(({ kind }) => ({ kind, planting, earlier, finishedOn }));
  });
}
