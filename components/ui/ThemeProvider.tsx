import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';

import { useGarden } from '@/hooks/useGarden';

import { ColorsContext, DARK, FONTS, LIGHT, type Colors } from './theme';

function paperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  const { background, card, sunken, text, muted, line, primary, onPrimary, tint, danger, scrim } = colors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: '400' } }),
    colors: {
      ...base.colors,
      primary,
      onPrimary,
      primaryContainer: tint,
      onPrimaryContainer: text,
      secondary: primary,
      secondaryContainer: tint,
      onSecondaryContainer: text,
      background,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: sunken,
      onSurfaceVariant: muted,
      inverseSurface: text,
      inverseOnSurface: background,
      outline: muted,
      outlineVariant: line,
      error: danger,
      backdrop: scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

const PAPER_LIGHT = paperTheme(MD3LightTheme, LIGHT);
const PAPER_DARK = paperTheme(MD3DarkTheme, DARK);

export function ThemeProvider({ children }: PropsWithChildren) {
  const choice = useGarden(({ settings }) => settings.theme);
  const system = useColorScheme();
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  const colors = isDark ? DARK : LIGHT;

  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={isDark ? PAPER_DARK : PAPER_LIGHT}>{children}</PaperProvider>
    </ColorsContext>
  );
}
