import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { perObject } from '@/services/perObject';

export const LIGHT = {
  background: '#FAF7F0',
  card: '#FFFFFF',
  sunken: '#F0EBDD',
  text: '#22291F',
  muted: '#5C6355',
  line: '#E2DCCB',
  fieldLine: '#8A8F80',
  primary: '#2F6B3C',
  onPrimary: '#FFFFFF',
  tint: '#DCEBD5',
  danger: '#B3291E',
  dangerTint: '#FBE2DC',
  onDangerTint: '#6E160E',
  warningTint: '#FBEDC8',
  scrim: 'rgba(21,25,19,0.45)',
  sowIndoor: '#8459B3',
  sowDirect: '#2F7D44',
  transplant: '#1668B3',
  harvest: '#B35F0B',
};

export type Colors = typeof LIGHT;

export type ColorName = keyof Colors;

export const DARK: Colors = {
  background: '#151913',
  card: '#20261D',
  sunken: '#10130E',
  text: '#EBEDE3',
  muted: '#AAB2A0',
  line: '#333B2E',
  fieldLine: '#77806D',
  primary: '#9BD39F',
  onPrimary: '#0C3317',
  tint: '#2B4530',
  danger: '#FFA396',
  dangerTint: '#53231E',
  onDangerTint: '#FFDAD4',
  warningTint: '#453816',
  scrim: 'rgba(0,0,0,0.6)',
  sowIndoor: '#C7A6EC',
  sowDirect: '#7BE08B',
  transplant: '#7CC7FF',
  harvest: '#F5B83D',
};

export const FONTS = {
  title: 'Fraunces_600SemiBold',
  regular: 'Figtree_400Regular',
  strong: 'Figtree_600SemiBold',
};

/** Titles grow less than body text at large text sizes, as they do in both systems' own apps. */
export const TYPE = {
  display: { fontFamily: FONTS.title, fontSize: 28, maxScale: 1.4 },
  title: { fontFamily: FONTS.title, fontSize: 20, maxScale: 2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, maxScale: 4 },
  strong: { fontFamily: FONTS.strong, fontSize: 16, maxScale: 4 },
  label: { fontFamily: FONTS.strong, fontSize: 14, maxScale: 4 },
  caption: { fontFamily: FONTS.regular, fontSize: 13.5, maxScale: 4 },
  tiny: { fontFamily: FONTS.strong, fontSize: 11.5, maxScale: 4 },
};

export const TOUCH_TARGET = 48;
export const GUTTER = 16;
export const RADIUS = { field: 12, card: 20, panel: 24, pill: 999 };

/** Forms and prose stay this narrow in a wide window. */
const READABLE_WIDTH = 640;

export const ColorsContext = createContext(LIGHT);

export const useColors = (): Colors => use(ColorsContext);

/** A hook for styles that depend on the theme. They are built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
) {
  const stylesFor = perObject((colors: Colors) => StyleSheet.create(define(colors)));
  return function useStyles(): Styles {
    return stylesFor(useColors());
  };
}

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  stack: { gap: 12 },
  readable: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  /** Covers its parent without taking touches. */
  veil: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
