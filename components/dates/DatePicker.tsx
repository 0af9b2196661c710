import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Overlay } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/contexts/format';
import { useToday } from '@/hooks/useToday';
import type { Day } from '@/services/measures/day';

import { MonthGrid } from './MonthGrid';

interface Props {
  readonly label: string;
  readonly value: Day | null;
  /** Shown in place of the date. */
  readonly text?: string;
  readonly isOn?: boolean;
  onChange(day: Day): void;
}

/** A chip that shows a day, and opens a calendar to change it. */
export function DatePicker({ label, value, text, isOn, onChange }: Props) {
  const { t, day } = useFormat();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const shown = text ?? day(value ?? today);
  function pick(picked: Day) {
    setOpen(false);
    onChange(picked);
  }
  return (
    <>
      <Chip
        icon="calendar-blank-outline"
        label={`${label}: ${shown}`}
        text={shown}
        isOn={isOn}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Overlay onClose={() => setOpen(false)}>
          <Sheet
            title={label}
            actions={<Button look="tonal" label={t('dates.today')} onPress={() => pick(today)} />}
          >
            <MonthGrid value={value ?? today} today={today} onChange={pick} />
          </Sheet>
        </Overlay>
      )}
    </>
  );
}
