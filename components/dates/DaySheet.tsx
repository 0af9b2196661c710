import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/contexts/format';
import { useToday } from '@/hooks/useToday';
import type { Day } from '@/services/measures/day';

import { MonthGrid } from './MonthGrid';

interface Props {
  readonly title: string;
  readonly value: Day | null;
  onChange(day: Day): void;
  onClose(): void;
}

export function DaySheet({ title, value, onChange, onClose }: Props) {
  const { t } = useFormat();
  const today = useToday();
  function pick(day: Day) {
    onClose();
    onChange(day);
  }
  return (
    <Sheet
      title={title}
      actions={<Button look="tonal" label={t('dates.today')} onPress={() => pick(today)} />}
      onClose={onClose}
    >
      <MonthGrid value={value ?? today} today={today} onChange={pick} />
    </Sheet>
  );
}
