import { selectionAdviceOf } from './advice';
import { groupBy, unique } from '../collections';
import type { Format } from '../i18n/format';
import type { Outline } from '../model/bed';
import type { PairingKind } from '../model/pairing';
import type { Planting } from '../model/planting';
import { totalCount } from '../rules/count';
import { tooBroadFor, type Misfit } from '../rules/fit';
import { positionOf } from './commands/move';
import { selectionBoxOf } from './handles';
import { misfitsOf } from './misfits';
import { plantingDateOf, selectedOf } from './selectors';
import type { PlanState } from './state';
import { angleOf, isRound } from '../placement/axes';
import { holdsGroundOn } from '../rules/span';

type Plan = Pick<PlanState, 'catalogue'>;

/** `Lettuce × 3`, or `Tomato, Basil × 2`. */
export function nameOf(format: Format, { catalogue }: Plan, plantings: readonly Planting[]): string {
  const kinds = [...groupBy(plantings, ({ plantId }) => plantId)];
  if (kinds.length > 2) return format.t('common.plantings', { count: plantings.length });
  return kinds
    .map(([plantId, alike]) => format.times(format.plant(catalogue.get(plantId)), totalCount(alike)))
    .join(', ');
}

export function sizeText(format: Format, plantings: readonly Planting[]): string {
  const { width, depth } = selectionBoxOf(plantings);
  return isRound(plantings) ? format.length(width) : format.size(width, depth);
}

export function positionText(
  { t, length }: Format,
  outline: Outline,
  plantings: readonly Planting[],
): string {
  const { x, y } = positionOf(plantings, outline);
  return t('plan.position.text', { left: length(x), top: length(y) });
}

function reasonFor(format: Format, state: PlanState, misfits: readonly Misfit[]): string {
  const { t, length } = format;
  // A clash with something that is not on the soil now is one of dates, so those are named too.
  const plantOf = (other: Planting) =>
    format.plant(state.catalogue.get(other.plantId)) +
    (holdsGroundOn(other, plantingDateOf(state)) && !other.finishedOn ? '' : ` (${format.span(other)})`);
  for (const { planting } of misfits) {
    const sizes = tooBroadFor(state.draft.outline.vertices, planting);
    if (sizes) return t('plan.misfit.tooBroad', { needs: length(sizes.needsCm), has: length(sizes.hasCm) });
  }
  const names = format.list(unique(misfits.flatMap(({ overlapped }) => overlapped).map(plantOf)));
  const crossesEdge = misfits.some((misfit) => misfit.crossesEdge);
  if (!names) return t('plan.misfit.crossesEdge');
  return t(crossesEdge ? 'plan.misfit.both' : 'plan.misfit.overlaps', { names });
}

const selectedMisfits = (state: PlanState) =>
  misfitsOf(state).filter(({ planting }) => state.selection.has(planting.id));

/** Why Save is off: about the selection if that is at fault, and else about the newest offender. */
export function misfitText(format: Format, state: PlanState): string | undefined {
  const all = misfitsOf(state);
  const ofSelection = selectedMisfits(state);
  if (ofSelection.length) return reasonFor(format, state, ofSelection);
  const last = all.at(-1);
  const reason = last && `${nameOf(format, state, [last.planting])}: ${reasonFor(format, state, [last])}`;
  return reason && `${format.t('plan.misfit.count', { count: all.length })} ${reason}`;
}

/** `90 × 30 cm · 0° · fits` */
export function selectionSummary(format: Format, state: PlanState): string {
  const selected = selectedOf(state);
  if (!selected.length) return '';
  const angle = angleOf(selected);
  const fit = format.t(selectedMisfits(state).length ? 'plan.doesNotFit' : 'plan.fits');
  return [sizeText(format, selected), ...(angle === null ? [] : [format.angle(angle)]), fit].join(' · ');
}

export function neighbourNames(format: Format, state: PlanState, kind: PairingKind): string {
  const links = selectionAdviceOf(state).links.filter(({ pairing }) => pairing.kind === kind);
  return format.list(unique(links.map(({ other }) => format.plant(state.catalogue.get(other.plantId)))));
}

/** What a screen reader hears after an edit: what is selected, where it is, whether it fits, and who is next to it. */
export function spokenResult(format: Format, state: PlanState): string {
  const selected = selectedOf(state);
  const about = selected.length
    ? [
        nameOf(format, state, selected),
        positionText(format, state.draft.outline, selected),
        selectionSummary(format, state),
      ]
    : [format.t('plan.select.none')];
  const neighbours = (['bad', 'good'] as const).map((kind) => {
    const names = neighbourNames(format, state, kind);
    return names && `${format.t(`plants.neighbours.${kind}`)}: ${names}`;
  });
  return [
    ...about,
    misfitText(format, state),
    ...neighbours,
    selectionAdviceOf(state).warnings.length && format.t('plan.advice.warning'),
  ]
    .filter(Boolean)
    .join('. ');
}
