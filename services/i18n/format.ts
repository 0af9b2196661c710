import type { TFunction } from 'i18next';

import { firstWeekdayIn } from './locale';
import { signedDegrees } from '../geometry/angle';
import { boxAround, boxHeight, boxWidth } from '../geometry/box';
import { polygonArea, type Polygon } from '../geometry/polygon';
import { lazy } from '../lazy';
import { LEAP_YEAR, toDate, yearOf, type Day } from '../measures/day';
import { FRACTIONS, toFeetAndInches } from '../measures/imperial';
import { CM_PER_FOOT, type Units } from '../measures/units';
import type { Harvest } from '../model/harvest';
import { FAMILIES, plantName, type Plant } from '../model/plant';
import type { Planting } from '../model/planting';
import type { Language, MonthDay } from '../model/settings';
import { perObject } from '../perObject';

/** Turns values into the text that the gardener reads, in their language and units. */
export function createFormat(t: TFunction, language: Language, units: Units, locale: string = language) {
  // Intl's formatters are slow to build, and most screens need only a few.
  const numbers = (options: Intl.NumberFormatOptions) => lazy(() => new Intl.NumberFormat(locale, options));
  const dates = (options: Intl.DateTimeFormatOptions) => lazy(() => new Intl.DateTimeFormat(locale, options));
  const amounts = numbers({ maximumFractionDigits: 3 });
  const areas = numbers({ minimumFractionDigits: 2, maximumFractionDigits: 2 });
  // Ungrouped, since a field refuses `1,200` as ambiguous.
  const editables = numbers({ maximumFractionDigits: 2, useGrouping: false });
  const fullDays = dates({ day: 'numeric', month: 'short', year: 'numeric' });
  const shortDays = dates({ day: 'numeric', month: 'short' });
  const weekdays = dates({ weekday: 'narrow' });
  const monthDays = dates({ day: 'numeric', month: 'long' });
  const months = {
    long: dates({ month: 'long' }),
    short: dates({ month: 'short' }),
    narrow: dates({ month: 'narrow' }),
  };
  const collator = lazy(() => new Intl.Collator(locale));

  const centimetres = (cm: number) => editables().format(Math.round(cm * 10) / 10 || 0);

  function length(cm: number): string {
    if (units === 'metric') return `${centimetres(cm)} cm`;
    const { feet, inches, eighths } = toFeetAndInches(Math.abs(cm));
    const inchText = `${inches || ''}${FRACTIONS[eighths]}`;
    const parts = [
      feet && `${feet} ${t('common.unit.ft')}`,
      inchText && `${inchText} ${t('common.unit.in')}`,
    ];
    const text = parts.filter(Boolean).join(' ');
    return text ? `${cm < 0 ? '−' : ''}${text}` : `0 ${t('common.unit.in')}`;
  }

  const size = (width: number, depth: number) =>
    `${units === 'metric' ? centimetres(width) : length(width)} × ${length(depth)}`;

  const area = (squareCm: number) =>
    units === 'metric'
      ? `${areas().format(squareCm / 100 ** 2)} m²`
      : `${areas().format(squareCm / CM_PER_FOOT ** 2)} ${t('common.unit.ft')}²`;

  const nameOf = (plant: Plant) => plantName(plant, language) ?? t('common.unknownPlant');
  const day = (value: Day) => fullDays().format(toDate(value));
  const shortDay = (value: Day) => shortDays().format(toDate(value));

  const dayRange = ({ from, to }: { from: Day; to: Day }) =>
    `${(yearOf(from) === yearOf(to) ? shortDay : day)(from)} – ${day(to)}`;

  return {
    t,
    language,
    units,
    centimetres,
    length,
    size,
    area,
    /** Area and outer size, as in `2.00 m² · 200 × 100 cm`. */
    outline(vertices: Polygon) {
      const box = boxAround(vertices);
      return `${area(polygonArea(vertices))} · ${size(boxWidth(box), boxHeight(box))}`;
    },

    editable: (value: number) => editables().format(value),
    angle: (degrees: number) => `${Math.round(signedDegrees(degrees))}°`.replace('-', '−'),
    day,
    shortDay,
    dayRange,
    span: ({ plantedOn, finishedOn }: Pick<Planting, 'plantedOn' | 'finishedOn'>) =>
      finishedOn ? dayRange({ from: plantedOn, to: finishedOn }) : t('dates.from', { day: day(plantedOn) }),
    harvest: ({ amount, unit }: Pick<Harvest, 'amount' | 'unit'>) =>
      unit === 'g' || unit === 'kg'
        ? `${amounts().format(amount)} ${unit}`
        : t(`harvest.counted.${unit}`, { count: amount, amount: amounts().format(amount) }),
    weekday: (value: Day) => weekdays().format(toDate(value)),
    firstWeekday: firstWeekdayIn(locale),
    monthDay: (date: MonthDay) => monthDays().format(new Date(LEAP_YEAR, date.month - 1, date.day)),
    month: (month: number, width: keyof typeof months) =>
      months[width]().format(new Date(LEAP_YEAR, month - 1, 15)),
    plant: nameOf,
    byName: perObject((plants: readonly Plant[]) =>
      [...plants].sort((a, b) => collator().compare(nameOf(a), nameOf(b))),
    ),
    trait: (value: Plant['category' | 'placement' | 'sun' | 'nutrientDemand']) => t(`plants.trait.${value}`),
    family(family: string) {
      const known = FAMILIES.find((each) => each === family);
      return known ? t(`plants.families.${known}`) : family;
    },
    spacing: ({ placement, spacingInRow, spacingBetweenRows }: Plant) =>
      placement === 'single' ? length(spacingInRow) : size(spacingInRow, spacingBetweenRows),
    /** `Lettuce × 3`, since plant names have no plurals. */
    times: (name: string, count: number) => (count === 1 ? name : `${name} × ${amounts().format(count)}`),
    /** The first few, for a line that has little room. */
    list: (names: readonly string[], most = 3) =>
      names.slice(0, most).join(', ') + (names.length > most ? `\u00a0+${names.length - most}` : ''),
  };
}

export type Format = ReturnType<typeof createFormat>;
