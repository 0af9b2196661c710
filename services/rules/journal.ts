import { byId, groupBy } from '../collections';
import { totalCount } from './count';
import { movesIn } from './moves';
import type { Day } from '../measures/day';
import type { Harvest } from '../model/harvest';
import type { Planting } from '../model/planting';

export interface JournalLine {
  readonly id: string;
  readonly type: 'planted' | 'harvested' | 'finished';
  readonly date: Day;
  /** The first of the plantings that the line stands for. */
  readonly planting: Planting;
  readonly plantCount: number;
  readonly harvest?: Harvest;
}

/** The day on which a record was planted or finished. A move in the garden is neither. */
function eventDay(type: JournalLine['type'], planting: Planting, all: readonly Planting[]): Day | null {
  const { previousOf, nextOf } = movesIn(all);
  if (type === 'finished') return nextOf(planting) ? null : planting.finishedOn;
  return previousOf(planting) ? null : planting.plantedOn;
}

const cropOf = ({ bedId, plantId }: Planting) => `${bedId} ${plantId}`;

/** The plantings that share a line with this one: the same plant, in the same bed, on the same day. */
export function lineMates(
  type: JournalLine['type'],
  planting: Planting,
  all: readonly Planting[],
): Planting[] {
  const day = eventDay(type, planting, all);
  const isMate = (other: Planting) =>
    other.plantId === planting.plantId &&
    other.bedId === planting.bedId &&
    eventDay(type, other, all) === day;
  return day ? all.filter(isMate) : [planting];
}

/** Newest first. It is worked out from the plantings and harvests, so it cannot disagree with them. */
export function journalOf(
  plantings: readonly Planting[],
  harvests: readonly Harvest[],
  today: Day,
): JournalLine[] {
  const plantingsById = byId(plantings);
  const harvested = groupBy(harvests, ({ date }) => date);
  const events = {
    planted: groupBy(plantings, (planting) => eventDay('planted', planting, plantings)),
    finished: groupBy(plantings, (planting) => eventDay('finished', planting, plantings)),
  };

  const plantingLines = (type: keyof typeof events, date: Day): JournalLine[] =>
    [...groupBy(events[type].get(date) ?? [], cropOf).values()].map((alike) => ({
      id: `${type} ${alike[0].id}`,
      type,
      date,
      planting: alike[0],
      plantCount: totalCount(alike),
    }));
  const harvestLines = (date: Day): JournalLine[] =>
    (harvested.get(date) ?? []).flatMap((harvest) => {
      const planting = plantingsById.get(harvest.plantingId);
      return planting ? { id: harvest.id, type: 'harvested', date, planting, plantCount: 1, harvest } : [];
    });

  const days = [...new Set([...events.planted.keys(), ...harvested.keys(), ...events.finished.keys()])];
  return days
    .filter((day): day is Day => day !== null && day <= today)
    .sort()
    .flatMap((day) => [
      ...plantingLines('planted', day),
      ...harvestLines(day),
      ...plantingLines('finished', day),
    ])
    .reverse();
}
