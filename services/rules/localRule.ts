import { footprintOf } from './footprint';
import type { Ground } from './ground';
import { growBox } from '../geometry/box';
import type { Planting } from '../model/planting';

export type LocalRule<Finding> = (plantings: readonly Planting[], ground: Ground) => Finding[];

/**
 * Applies a rule to each planting of a bed, where the rule looks no further than `reachCm` around it.
 * From one call to the next, it judges again only the plantings that are near a change.
 */
export function localRule<Finding>(
  reachCm: number,
  judge: (planting: Planting, ground: Ground) => readonly Finding[],
): LocalRule<Finding> {
  const findings = new Map<Planting, readonly Finding[]>();

  return (plantings, ground) => {
    const present = new Set(plantings);
    const gone = [...findings.keys()].filter((planting) => !present.has(planting));
    const come = findings.size ? plantings.filter((planting) => !findings.has(planting)) : [];
    for (const changed of [...gone, ...come]) {
      findings.delete(changed);
      for (const near of ground.within(growBox(footprintOf(changed).box, reachCm)))
        findings.delete(near.planting);
    }

    const all: Finding[] = [];
    for (const planting of plantings) {
      let found = findings.get(planting);
      if (!found) findings.set(planting, (found = judge(planting, ground)));
      for (const finding of found) all.push(finding);
    }
    return all;
  };
}
