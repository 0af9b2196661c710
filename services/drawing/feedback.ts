import { drawAdvice, drawFrames } from './frames';
import type { View } from '../canvas/camera';
import { byId, unique } from '../collections';
import { drawGuides } from './guides';
import { PLAN_COLORS, type Ink } from './ink';
import { drawHatching } from './marks';
import { outerOutlines } from './outlines';
import { polygonPath } from './paths';
import { boxCorners } from '../geometry/box';
import type { PairingKind } from '../model/pairing';
import type { Planting } from '../model/planting';
import type { Lifted, Preview } from '../plan/preview';
import { framesOf } from '../rules/neighbours';

/** What a drag does to the rest of the plan. `resting` holds the frames that are there without it. */
export function drawFeedback(
  preview: Preview,
  resting: ReadonlyMap<Planting, PairingKind>,
  view: View,
): Ink[] {
  const { line: stroke, veil } = PLAN_COLORS.selection;
  if (preview.kind === 'box') {
    return [
      {
        id: 'box',
        d: polygonPath(view.camera, boxCorners(preview.box)),
        fill: veil,
        stroke,
        strokeWidth: 1.5,
      },
      { id: 'caught', d: outerOutlines(preview.caught, view), stroke, strokeWidth: 2 },
    ];
  }
  const overlapped = unique(preview.misfits.flatMap((misfit) => misfit.overlapped));
  const seenFromRest = preview
    .advice()
    .links.map((link) => ({ ...link, planting: link.other, other: link.planting }));
  const frames = framesOf(seenFromRest.filter(({ planting }) => resting.get(planting) !== 'bad'));
  return [
    ...drawHatching(overlapped, view),
    ...drawFrames(frames, [], view),
    ...(preview.kind === 'move' ? drawGuides(preview, view.camera) : []),
  ];
}

/** The hatching and frames of dragged plantings, drawn on `plantings`, which are the same ones where they were picked up. */
export function drawVerdict(plantings: readonly Planting[], lifted: Lifted, view: View): Ink[] {
  const drawn = byId(plantings);
  const asDrawn = <Finding extends { planting: Planting }>(finding: Finding) => ({
    ...finding,
    planting: drawn.get(finding.planting.id) ?? finding.planting,
  });
  const { links, warnings } = lifted.advice();
  return [
    ...drawHatching(
      lifted.misfits.map((misfit) => asDrawn(misfit).planting),
      view,
    ),
    ...drawAdvice({ links: links.map(asDrawn), warnings: warnings.map(asDrawn) }, [], view),
  ];
}
