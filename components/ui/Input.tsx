import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAutoFocus } from '@/hooks/useAutoFocus';

import { Icon, type IconName } from './Icon';
import { Text, useFont } from './Text';
import { RADIUS, themedStyles, TOUCH_TARGET, useColors } from './theme';

export interface InputProps extends TextInputProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly unit?: string;
  readonly isInvalid?: boolean;
  readonly ref?: Ref<TextInput>;
}

/** The box that is typed in. `Field` puts a visible label and an error around it. */
export function Input({ label, icon, unit, isInvalid, onBlur, autoFocus, ref, ...rest }: InputProps) {
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current);
  useAutoFocus(input, autoFocus);
  const [isFocused, setFocused] = useState(false);
  const styles = useStyles();
  const colors = useColors();
  const { font, maxFontSizeMultiplier } = useFont('body');
  return (
    <View
      style={[styles.box, icon && styles.search, isFocused && styles.focused, isInvalid && styles.invalid]}
    >
      {icon && <Icon name={icon} size={22} color="muted" />}
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={isInvalid}
        autoComplete="off"
        disableFullscreenUI
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        style={[styles.text, { fontFamily: font.fontFamily, fontSize: font.fontSize }]}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {unit && (
        <Text aria-hidden variant="caption" color="muted" style={styles.unit}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  search: { borderRadius: RADIUS.panel, borderColor: colors.sunken, backgroundColor: colors.sunken },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // The box shows the focus, so the browser's own ring around the text is turned off.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: 10,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { flexShrink: 0 },
}));
