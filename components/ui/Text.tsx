import { createContext, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useRuntime } from '@/contexts/runtime';

import { TYPE, useColors, type ColorName } from './theme';

const LINE_HEIGHT = 1.3;

/** Bars and panels that share the screen with a canvas stop growing here, so that the canvas stays usable. */
export const BAR_TEXT_SCALE = 1.4;

export const MaxTextScale = createContext(Infinity);

export type TextVariant = keyof typeof TYPE;

/** Font props that follow both the system's text size and one that the entry point handed in. */
export function useFont(variant: TextVariant) {
  const { fontFamily, fontSize: baseSize, maxScale } = TYPE[variant];
  const maxFontSizeMultiplier = Math.min(maxScale, use(MaxTextScale));
  const fontSize = baseSize * Math.min(useRuntime().services.textScale ?? 1, maxFontSizeMultiplier);
  return { maxFontSizeMultiplier, font: { fontFamily, fontSize } };
}

interface Props extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  /** Makes the text a heading of this level. */
  readonly heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'text', heading, style, ...rest }: Props) {
  const { font, maxFontSizeMultiplier } = useFont(variant);
  const own = {
    ...font,
    lineHeight: Math.round(font.fontSize * LINE_HEIGHT),
    color: useColors()[color],
    flexShrink: 1,
    minWidth: 0,
  };
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[own, style]}
      {...rest}
    />
  );
}
