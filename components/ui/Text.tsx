import { createContext, use } from 'react';
import { Text as NativeText, PixelRatio, StyleSheet, type TextProps } from 'react-native';

import { useRuntime } from '@/contexts/runtime';
import { mapValues } from '@/services/collections';

import { themedStyles, TYPE, type ColorName } from './theme';

const LINE_HEIGHT = 1.3;

/** Bars and panels that share the screen with a canvas stop growing here, so that the canvas stays usable. */
export const BAR_TEXT_SCALE = 1.4;

export const MaxTextScale = createContext(Infinity);

export type TextVariant = keyof typeof TYPE;

const fontAt = ({ fontFamily, fontSize }: (typeof TYPE)[TextVariant], scale = 1) => ({
  fontFamily,
  fontSize: fontSize * scale,
  lineHeight: Math.round(fontSize * scale * LINE_HEIGHT),
  flexShrink: 1,
  minWidth: 0,
});

// In a browser, registered styles are much cheaper than inline ones, and nothing is rendered as often as text.
const usualFonts = StyleSheet.create(mapValues(TYPE, fontAt));
const useInks = themedStyles((colors) => mapValues(colors, (color) => ({ color })));

/** Font props that follow both the system's text size and one that the entry point handed in. */
export function useFont(variant: TextVariant) {
  const maxFontSizeMultiplier = Math.min(TYPE[variant].maxScale, use(MaxTextScale));
  const scale = Math.min(useRuntime().services.textScale ?? 1, maxFontSizeMultiplier);
  return { maxFontSizeMultiplier, font: scale === 1 ? usualFonts[variant] : fontAt(TYPE[variant], scale) };
}

interface Props extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  /** Makes the text a heading of this level. */
  readonly heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'text', heading, style, ...rest }: Props) {
  const { font, maxFontSizeMultiplier } = useFont(variant);
  const ink = useInks()[color];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[font, ink, style]}
      {...rest}
    />
  );
}

/** How many times its usual size text has at this place. */
export function useTextScale(): number {
  return Math.min(PixelRatio.getFontScale() * (useRuntime().services.textScale ?? 1), use(MaxTextScale));
}
