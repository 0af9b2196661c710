import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface Props extends RowProps {
  readonly value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes it a target for a thumb and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const knob = (
    <Icon
      name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
      size={44}
      color={value ? 'primary' : 'muted'}
    />
  );
  return <Row role="switch" aria-checked={value} trailing={knob} onPress={() => onChange(!value)} {...row} />;
}
