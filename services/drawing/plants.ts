import { shallow } from 'zustand/vanilla/shallow';

import { plantsOfArea } from './areaPlants';
import { visibleBox, type View } from '../canvas/camera';
import type { Catalogue } from '../catalogue/catalogue';
import { groupBy } from '../collections';
import { PLAN_COLORS, type Ink } from './ink';
import { innerOutlines, inView } from './outlines';
import { moveTo, segmentsPath } from './paths';
import { stripesInPolygon } from './stripes';
import { direction } from '../geometry/angle';
import { add, scale, type Point } from '../geometry/point';
import { cornerAt } from '../geometry/polygon';
import type { Category, Picture, Plant } from '../model/plant';
import type { Planting } from '../model/planting';
import { perObject } from '../perObject';
import { stampOf } from '../pictures/stamp';
import { footprintOf } from '../rules/footprint';

/** With more plants of one kind than this on the screen, they are drawn as simple marks at any size. */
const CROWD = 160;
const MIN_ROW_PX = 3.5;
const MIN_FOOTPRINT_PX = 16;

/** Stands for a custom plant wherever there is no room for its photo or icon. */
const CATEGORY_PICTURES: Record<Category, Picture> = {
  vegetable: { form: 'rosette', colors: ['#4C9A4A', '#7FBF5F', '#C5E39A'] },
  herb: { form: 'pairs', colors: ['#4F9467', '#7DBB8A', '#C2E5BE'] },
  strawberry: { form: 'trefoil', colors: ['#3E8543', '#62A94F', '#E8384A'] },
  flower: { form: 'bloom', colors: ['#4C9A4A', '#E9A6D0', '#F5C531'] },
};

const pictureOf = (plant: Plant): Picture => plant.picture ?? CATEGORY_PICTURES[plant.category];

/** What was last drawn of each kind in a view. An edit touches few kinds, and the rest keep their very paths. */
const drawnIn = perObject((_: View) => new Map<string, { inputs: unknown[]; inks: Ink[] }>());

function drawRows(area: Planting, picture: Picture, view: View): Ink[] {
  const footprint = footprintOf(area);
  if (footprint.kind !== 'polygon') return [];
  const { pxPerCm } = view.camera;
  const spacingCm = Math.max(area.spacing.betweenRows, MIN_ROW_PX / pxPerCm);
  const anchor = add(cornerAt(footprint.corners, 0), scale(direction(area.rotationDeg + 90), spacingCm / 2));
  const rows = stripesInPolygon(footprint.corners, {
    degrees: area.rotationDeg,
    spacingCm,
    anchor,
    visible: visibleBox(view),
  });
  const strokeWidth = 0.55 * Math.max(area.spacing.inRow * pxPerCm, MIN_ROW_PX);
  return [
    {
      id: `rows ${area.id}`,
      d: segmentsPath(view.camera, rows),
      stroke: picture.colors[1],
      strokeWidth,
      isSharp: true,
    },
  ];
}

/** Plantings of one plant at one spacing. They share a path for each layer of their picture. */
function drawAlike(
  id: string,
  alike: readonly [Planting, ...Planting[]],
  picture: Picture,
  view: View,
): Ink[] {
  const { camera } = view;
  const spotsOf = (planting: Planting): Point[] | null =>
    planting.polygon ? plantsOfArea(planting, view) : [planting.center];
  const placed = alike.map((planting) => ({ planting, spots: spotsOf(planting) }));
  const isCrowded = placed.reduce((sum, { spots }) => sum + (spots?.length ?? 0), 0) > CROWD;
  const radiusPx = (alike[0].spacing.inRow / 2) * camera.pxPerCm;

  const layers: Ink[] = [];
  for (const [degrees, turned] of groupBy(placed, ({ planting }) => planting.rotationDeg)) {
    const stamp = stampOf(picture, radiusPx, degrees, isCrowded);
    const moves = turned.flatMap(({ spots }) => spots ?? []).map((spot) => moveTo(camera, spot));
    stamp.forEach(({ path, ...paint }, index) => {
      const d = (layers[index]?.d ?? '') + [...moves, ''].join(path);
      layers[index] = { id: `${id} ${index}`, d, ...paint };
    });
  }
  return [
    ...layers,
    ...placed.flatMap(({ planting, spots }) => (spots ? [] : drawRows(planting, picture, view))),
  ];
}

export function drawPlantings(plantings: readonly Planting[], catalogue: Catalogue, view: View): Ink[] {
  const { camera } = view;
  const shown = inView(plantings, view);
  const roomy = shown.filter(
    ({ polygon, spacing }) => polygon || spacing.inRow * camera.pxPerCm >= MIN_FOOTPRINT_PX,
  );
  const kinds = groupBy(shown, ({ plantId, spacing }) => `${plantId} ${spacing.inRow}`);
  const plants = [...kinds].flatMap(([id, alike]) => {
    const picture = pictureOf(catalogue.get(alike[0].plantId));
    const inputs = [picture, ...alike];
    const last = drawnIn(view).get(id);
    const inks = last && shallow(last.inputs, inputs) ? last.inks : drawAlike(id, alike, picture, view);
    drawnIn(view).set(id, { inputs, inks });
    return inks;
  });
  return [
    {
      id: 'footprints',
      d: innerOutlines(roomy, view),
      fill: PLAN_COLORS.footprint,
      stroke: PLAN_COLORS.footprintEdge,
    },
    ...plants,
  ];
}
