import { footprintOf } from './footprint';
import type { Ground } from './ground';
import { growBox } from '../geometry/box';
import type { Planting } from '../model/planting';

/** Gives the findings for `judged`, which are some or all of the plantings on the ground. */
export type LocalRule<Finding> = (
  plantings: readonly Planting[],
  ground: Ground,
  judged: readonly Planting[],
) => Finding[];

/**
 * Applies a rule to each planting of a bed, where the rule looks no further than `reachCm` around it.
 * From one call to the next, it judges again only the plantings that are near a change.
 */
export function localRule<Finding>(
  reachCm: number,
  judge: (planting: Planting, ground: Ground) => readonly Finding[],
): LocalRule<Finding> {
  const findings = new Map<Planting, readonly Finding[]>();
  let known = new Set<Planting>();

  return (plantings, ground, judged) => {
    const present = new Set(plantings);
    const changes = findings.size
      ? [...plantings.filter((each) => !known.has(each)), ...[...known].filter((each) => !present.has(each))]
      : [];
    for (const changed of changes) {
      findings.delete(changed);
      for (const near of ground.within(growBox(footprintOf(changed).box, reachCm)))
        findings.delete(near.planting);
    }
    known = present;

    const all: Finding[] = [];
    for (const planting of judged) {
      let found = findings.get(planting);
      if (!found) findings.set(planting, (found = judge(planting, ground)));
      for (const finding of found) all.push(finding);
    }
    return all;
  };
}
