import type { Catalogue } from '../catalogue/catalogue';
import { byId, upsert } from '../collections';
import type { Format } from '../i18n/format';
import type { Harvest } from '../model/harvest';
import type { Planting } from '../model/planting';
import { findClash } from '../rules/fit';
import { movesIn } from '../rules/moves';
import { allowsHarvestOn } from '../rules/span';

/** Why some plantings cannot have their new dates, if there is a reason. `bed` is all the plantings of their bed. */
export function datesProblem(
  { t, day }: Format,
  redated: readonly Planting[],
  bed: readonly Planting[],
  harvests: readonly Harvest[],
): string | undefined {
  const backwards = redated.find(
    ({ plantedOn, finishedOn }) => finishedOn !== null && finishedOn < plantedOn,
  );
  const moveDay =
    backwards && (backwards.movedFromId ? backwards.plantedOn : movesIn(bed).nextOf(backwards)?.plantedOn);
  if (moveDay) return t('dates.moveOutside', { day: day(moveDay) });
  if (backwards) return t('dates.endsEarly', { day: day(backwards.plantedOn) });

  const { recordsOf, lifeOf } = movesIn(upsert(bed, redated));
  const records = byId(redated.flatMap(recordsOf));
  const stranded = harvests.find(({ plantingId, date }) => {
    const planting = records.get(plantingId);
    return planting && !allowsHarvestOn(lifeOf(planting), date);
  });
  return stranded && t('dates.harvestOutside', { day: day(stranded.date) });
}

/** For dates that are saved at once. On the plan a clash is hatched instead. */
export function clashProblem(
  format: Format,
  redated: readonly Planting[],
  bed: readonly Planting[],
  catalogue: Catalogue,
): string | undefined {
  const other = findClash(redated, upsert(bed, redated));
  return (
    other &&
    format.t('dates.clash', { name: format.plant(catalogue.get(other.plantId)), span: format.span(other) })
  );
}
