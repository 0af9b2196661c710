import { useState } from 'react';

import { Chip } from './Chip';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Sheet } from './Sheet';

interface Props<Value> {
  readonly label: string;
  readonly options: readonly Value[];
  readonly value: Value;
  textOf(option: Value): string;
  onChange(option: Value): void;
}

/** One of many options, which open in a sheet. */
export function SelectChip<Value>({ label, options, value, textOf, onChange }: Props<Value>) {
  const [isOpen, setOpen] = useState(false);
  function choose(option: Value) {
    setOpen(false);
    onChange(option);
  }
  return (
    <>
      <Chip
        icon="chevron-down"
        label={`${label}: ${textOf(value)}`}
        text={textOf(value)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Overlay onClose={() => setOpen(false)}>
          <Sheet title={label}>
            {options.map((option, index) => (
              <Row
                key={index}
                role="radio"
                aria-checked={option === value}
                title={textOf(option)}
                trailing={option === value && <Icon name="check" color="primary" />}
                onPress={() => choose(option)}
              />
            ))}
          </Sheet>
        </Overlay>
      )}
    </>
  );
}
