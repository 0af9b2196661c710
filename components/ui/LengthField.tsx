import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useFormat } from '@/contexts/format';
import type { LengthText } from '@/services/forms/length';
import { FRACTIONS } from '@/services/measures/imperial';

import { Choice } from './Choice';
import { Field, type Bound } from './Field';
import { Input } from './Input';
import { Strip } from './Strip';
import { layout } from './theme';

const EIGHTHS = FRACTIONS.map((_, eighths) => eighths);

interface Props {
  readonly label: string;
  readonly autoFocus?: boolean;
  /** Goes beside the box. The iOS number pad has no key to finish with. */
  readonly action?: ReactNode;
  onSubmit?(): void;
}

/** Centimetres, or feet, inches and a chooser for the fraction, since number pads have no slash. */
export function LengthField<Values extends FieldValues>({
  control,
  name,
  label,
  autoFocus,
  action,
  onSubmit,
}: Bound<Values, LengthText> & Props) {
  const { t, units } = useFormat();
  const { field, fieldState } = useController({ control, name });
  const text: LengthText = field.value;
  const parts = units === 'metric' ? (['cm'] as const) : (['feet', 'inches'] as const);
  const symbols = {
    cm: 'cm',
    feet: t('common.unit.ft'),
    inches: `${FRACTIONS[text.eighths]} ${t('common.unit.in')}`.trim(),
  };
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View style={layout.row}>
        {parts.map((part, index) => (
          <View key={part} style={layout.fill}>
            <Input
              ref={index ? undefined : field.ref}
              label={part === 'cm' ? label : `${label}, ${t(`common.unit.${part}`)}`}
              unit={symbols[part]}
              inputMode="decimal"
              selectTextOnFocus
              autoFocus={autoFocus && !index}
              isInvalid={fieldState.invalid}
              value={text[part]}
              onChangeText={(typed) => field.onChange({ ...text, [part]: typed })}
              onSubmitEditing={() => onSubmit?.()}
            />
          </View>
        ))}
        {action}
      </View>
      {units === 'imperial' && (
        <Strip>
          <Choice
            hidesLabel
            label={`${label}, ${t('common.unit.fraction')}`}
            options={EIGHTHS}
            value={text.eighths}
            textOf={(eighths) => FRACTIONS[eighths] || '0'}
            onChange={(eighths) => field.onChange({ ...text, eighths })}
          />
        </Strip>
      )}
    </Field>
  );
}
