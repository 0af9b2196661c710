import { footprintOf } from './footprint';
import { occupantsDuring, type Ground } from './ground';
import type { Catalogue } from '../catalogue/catalogue';
import { pairingOf } from '../catalogue/pairings';
import { growBox } from '../geometry/box';
import { gapBetween } from '../geometry/footprint';
import { TOLERANCE_CM } from '../geometry/tolerance';
import type { Pairing, PairingKind } from '../model/pairing';
import type { Planting } from '../model/planting';
import { perObject } from '../perObject';

export const NEIGHBOUR_REACH_CM = 10 + TOLERANCE_CM;

/** A planting's view of one neighbour that it has a pairing with. */
export interface Link {
  readonly planting: Planting;
  readonly other: Planting;
  readonly pairing: Pairing;
}

export function linksAround(planting: Planting, ground: Ground, catalogue: Catalogue): Link[] {
  const footprint = footprintOf(planting);
  const plant = catalogue.get(planting.plantId);
  const links: Link[] = [];
  for (const near of occupantsDuring(ground, growBox(footprint.box, NEIGHBOUR_REACH_CM), planting)) {
    const pairing = pairingOf(plant, catalogue.get(near.planting.plantId));
    if (pairing && gapBetween(footprint, near.footprint) <= NEIGHBOUR_REACH_CM)
      links.push({ planting, other: near.planting, pairing });
  }
  return links;
}

/** The frame of each planting that has links. One bad neighbour outweighs any good ones. */
export const framesOf = perObject((links: readonly Link[]): ReadonlyMap<Planting, PairingKind> => {
  const frames = new Map<Planting, PairingKind>();
  for (const { planting, pairing } of links)
    if (frames.get(planting) !== 'bad') frames.set(planting, pairing.kind);
  return frames;
});

/** The same for all links between the same two kinds of plant, either way round. */
export const pairKeyOf = ({ planting: { plantId: a }, other: { plantId: b } }: Link): string =>
  a < b ? `${a} ${b}` : `${b} ${a}`;
