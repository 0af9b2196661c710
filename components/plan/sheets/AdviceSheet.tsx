import { Badge } from '@/components/canvas/Badge';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/contexts/format';
import { useCatalogue } from '@/hooks/useGarden';
import { usePlan } from '@/hooks/usePlan';
import { explanationOf } from '@/services/catalogue/pairings';
import type { Planting } from '@/services/model/planting';
import { adviceAbout, adviceOf } from '@/services/plan/advice';
import type { Selection } from '@/services/plan/state';
import { pairKeyOf } from '@/services/rules/neighbours';

export function AdviceSheet({ ids }: { readonly ids: Selection }) {
  const format = useFormat();
  const { t } = format;
  const catalogue = useCatalogue();
  const { links, warnings } = adviceAbout(usePlan(adviceOf), ids);
  const topics = [
    warnings.length && t('plan.advice.cropRotation'),
    links.length && t('plan.advice.neighbours'),
  ];
  const nameOf = ({ plantId }: Planting) => format.plant(catalogue.get(plantId));
  return (
    <Sheet title={topics.filter(Boolean).join(' · ')} content="form">
      {warnings.map(({ kind, planting, earlier, finishedOn }, index) => (
        <Row
          key={index}
          leading={<Badge kind="warning" size={30} />}
          title={t(`plan.advice.${kind}.title`, { name: nameOf(planting) })}
          detail={t(`plan.advice.${kind}.detail`, {
            name: nameOf(earlier),
            day: format.day(finishedOn),
            family: format.family(catalogue.get(earlier.plantId).family),
          })}
        />
      ))}
      {links.map((link) => (
        <Row
          key={pairKeyOf(link)}
          leading={<Badge kind={link.pairing.kind} size={30} />}
          title={t(`plan.advice.${link.pairing.kind}`, { a: nameOf(link.planting), b: nameOf(link.other) })}
          detail={explanationOf(link.pairing, format.language)}
        />
      ))}
      <Text variant="caption" color="muted">
        {t('plants.guidance')}
      </Text>
    </Sheet>
  );
}
