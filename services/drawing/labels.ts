import { inView } from './outlines';
import { toScreen, toWorld, visibleBox, type ScreenPoint, type View } from '../canvas/camera';
import { createCrowd, pillSize, type Extent, type Spot } from '../canvas/crowding';
import { groupBy } from '../collections';
import { boxCenter, boxHeight, boxWidth, intersectBoxes } from '../geometry/box';
import { clamp } from '../geometry/scalar';
import type { Planting } from '../model/planting';
import { footprintOf } from '../rules/footprint';
import { plantingsOn, type Ground } from '../rules/ground';

export interface Label extends Spot {
  readonly id: string;
  readonly text: string;
}

interface LabelRequest {
  readonly plantings: readonly Planting[];
  readonly selection: ReadonlySet<string>;
  readonly view: View;
  readonly ground: Ground;
  readonly fontPx: number;
  /** Handles and symbols, which labels must not cover. */
  readonly taken: readonly Spot[];
  textOf(planting: Planting): string;
}

/** A name on a planting smaller than this would hide its neighbours too. */
const MIN_NAMED_PX = 24;
/** Up to so many plantings of one plant are each named. Of more, one name stands for all. */
const MAX_REPEATS = 3;
const MAX_TRIES = 8;

function placesFor(planting: Planting, label: Extent, view: View, mustBeNamed: boolean): ScreenPoint[] {
  const { box } = footprintOf(planting);
  const shown = intersectBoxes(box, visibleBox(view)) ?? box;
  const { left, top } = toScreen(view.camera, boxCenter(shown));
  const half = (boxHeight(shown) * view.camera.pxPerCm) / 2;

  const onRim = Math.max(half - 0.7 * label.height, label.height * 0.75);
  const isRoomy = half >= label.height / 2 && boxWidth(shown) * view.camera.pxPerCm >= label.width;
  const isRoomyArea = planting.shape === 'polygon' && isRoomy;
  const outside = [1, 2, 3, 4, 5].flatMap((step) =>
    [1, -1].map((sign) => sign * (half + (step - 0.3) * label.height)),
  );
  const drops = [
    ...(isRoomyArea ? [0] : []),
    onRim,
    -onRim,
    half + 0.3 * label.height,
    ...(isRoomy ? [0] : []),
    ...(mustBeNamed ? outside : []),
  ];

  return drops.flatMap((drop) =>
    [0, -10, 10].map((shift) => ({
      left: clamp(left + shift, label.width / 2 + 1, view.viewport.width - label.width / 2 - 1),
      top: top + drop,
    })),
  );
}

/** Names the selection first, then each kind of plant once, and repeats a name only where there is room. */
export function placeLabels({
  plantings,
  selection,
  view,
  ground,
  fontPx,
  taken,
  textOf,
}: LabelRequest): Label[] {
  const crowd = createCrowd(view.viewport, taken);
  const labels = new Map<string, Label>();
  const widthPx = (planting: Planting) => boxWidth(footprintOf(planting).box) * view.camera.pxPerCm;

  function name(planting: Planting, mustBeNamed = false): boolean {
    if (labels.has(planting.id)) return true;
    const text = textOf(planting);
    const size = pillSize(text, fontPx);
    const places = placesFor(planting, size, view, mustBeNamed);
    const misleads = (at: ScreenPoint) =>
      plantingsOn(ground, toWorld(view.camera, at), planting).some(
        ({ plantId }) => plantId !== planting.plantId,
      );
    const spot =
      crowd.claim(
        size,
        places.filter((at) => !misleads(at)),
      ) ?? (mustBeNamed ? crowd.claim(size, places) : undefined);
    if (spot) labels.set(planting.id, { id: planting.id, text, ...spot });
    return spot !== undefined;
  }

  const shown = inView(plantings, view);
  const kindsOf = (some: Planting[]) => [...groupBy(some, ({ plantId }) => plantId).values()];
  for (const alike of kindsOf(shown.filter(({ id }) => selection.has(id))))
    alike.slice(0, MAX_TRIES).some((each) => name(each, true));

  const kinds = kindsOf(shown.filter((planting) => widthPx(planting) >= MIN_NAMED_PX));
  // Starting from the second of a row keeps a long name off the bed's wall.
  for (const [first, ...rest] of kinds) {
    const alike = rest.length > 1 ? [...rest, first] : [first, ...rest];
    if (!alike.some(({ id }) => labels.has(id))) alike.slice(0, MAX_TRIES).some((each) => name(each));
  }
  for (const alike of kinds) {
    // Each area has a count of its own to show.
    const repeats =
      alike.length <= MAX_REPEATS || alike[0].shape === 'polygon' ? alike.slice(0, MAX_TRIES) : [];
    for (const planting of repeats)
      if (pillSize(textOf(planting), fontPx).width <= widthPx(planting)) name(planting);
  }
  return [...labels.values()];
}
