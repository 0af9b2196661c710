import { router } from 'expo-router';
import { memo } from 'react';

import { PlantPicture } from '@/components/plants/PlantPicture';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { ColorName } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useBed, useCatalogue } from '@/hooks/useGarden';
import type { JournalLine } from '@/services/rules/journal';

const ICONS: Record<JournalLine['type'], { name: IconName; color: ColorName }> = {
  planted: { name: 'sprout', color: 'sowDirect' },
  harvested: { name: 'basket', color: 'harvest' },
  finished: { name: 'flag-checkered', color: 'muted' },
};

export const JournalRow = memo(function JournalRow({ line }: { readonly line: JournalLine }) {
  const format = useFormat();
  const { type, planting, plantCount, harvest } = line;
  const plant = useCatalogue().get(planting.plantId);
  const name = format.plant(plant);
  const details = [format.t(`journal.event.${type}`), useBed(planting.bedId)?.name, harvest?.note];
  return (
    <Row
      leading={<PlantPicture plant={plant} />}
      title={harvest ? `${name} · ${format.harvest(harvest)}` : format.times(name, plantCount)}
      detail={details.filter(Boolean).join(' · ')}
      trailing={<Icon {...ICONS[type]} />}
      onPress={() => router.push(`/plantings/${planting.id}?event=${type}`)}
    />
  );
});
