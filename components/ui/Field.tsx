import type { PropsWithChildren } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Choice, type ChoiceProps } from './Choice';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

/** Ties a field to the form value of that name, which must be of the field's type. */
export interface Bound<Values extends FieldValues, Value> {
  readonly control: Control<Values, unknown, unknown>;
  readonly name: FieldPathByValue<Values, Value>;
}

export function FieldError({ message }: { readonly message?: string }) {
  return message ? (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  ) : null;
}

export function Field({
  label,
  error,
  children,
}: PropsWithChildren<{ readonly label: string; readonly error?: string }>) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...input
}: Bound<Values, string> & InputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={input.label} error={fieldState.error?.message}>
      <Input
        ref={ref}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}

type ChoiceFieldProps<Values extends FieldValues, Value> = Bound<Values, Value> &
  Omit<ChoiceProps<Value>, 'value' | 'onChange'>;

export function ChoiceField<Values extends FieldValues, Value extends string>({
  control,
  name,
  ...choice
}: ChoiceFieldProps<Values, Value>) {
  const { field } = useController({ control, name });
  return <Choice value={field.value} onChange={field.onChange} {...choice} />;
}

const styles = StyleSheet.create({ field: { gap: 6 } });
