import explanations from './explanations.json';
import bundledPairings from './pairings.json';
import type { Pairing } from '../model/pairing';
import type { Plant } from '../model/plant';
import type { Language } from '../model/settings';

const EXPLANATIONS: Partial<Record<string, Record<Language, string>>> = explanations;

export const explanationOf = ({ explanation }: Pairing, language: Language): string =>
  EXPLANATIONS[explanation]?.[language] ?? '';

/** A variety's own pairing comes before the one that it inherits from its species. */
export function pairingLookup(pairings: readonly Pairing[]) {
  const partners = new Map<string | null, Map<string | null, Pairing>>();
  const enter = (id: string, otherId: string, pairing: Pairing) =>
    partners.set(id, (partners.get(id) ?? new Map()).set(otherId, pairing));
  for (const pairing of pairings) {
    enter(pairing.plantA, pairing.plantB, pairing);
    enter(pairing.plantB, pairing.plantA, pairing);
  }
  return (a: Plant, b: Plant): Pairing | undefined => {
    const [own, inherited] = [partners.get(a.id), partners.get(a.parentSpeciesId)];
    return (
      own?.get(b.id) ??
      own?.get(b.parentSpeciesId) ??
      inherited?.get(b.id) ??
      inherited?.get(b.parentSpeciesId)
    );
  };
}

export const pairingOf = pairingLookup(bundledPairings as Pairing[]);
