import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Overlay } from '@/components/ui/Overlay';
import { useFormat } from '@/contexts/format';
import { useLayout } from '@/hooks/useLayout';
import type { Day } from '@/services/measures/day';

import { DaySheet } from './DaySheet';

interface ChipProps {
  readonly label: string;
  readonly text: string;
  readonly isOn?: boolean;
}

export function DateChip({ label, text, ...chip }: ChipProps & { onPress(): void }) {
  const { isNarrow } = useLayout();
  return (
    <Chip
      icon={isNarrow ? undefined : 'calendar-blank-outline'}
      label={`${label}: ${text}`}
      text={text}
      {...chip}
    />
  );
}

interface Props extends Partial<ChipProps> {
  readonly label: string;
  readonly value: Day;
  onChange(day: Day): void;
}

/** A chip that shows a day, and opens a calendar to change it. */
export function DatePicker({ label, value, text, isOn, onChange }: Props) {
  const { day } = useFormat();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <DateChip label={label} text={text ?? day(value)} isOn={isOn} onPress={() => setOpen(true)} />
      {isOpen && (
        <Overlay onClose={close}>
          <DaySheet title={label} value={value} onChange={onChange} onClose={close} />
        </Overlay>
      )}
    </>
  );
}
