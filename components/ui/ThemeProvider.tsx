import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { useGarden } from '@/hooks/useGarden';

import { ColorsContext, DARK, FONTS, LIGHT, type Colors } from './theme';

/** Both start from `DefaultTheme`: Paper's Babel plugin does not know the MD3 themes, and would bundle all of Paper. */
function paperTheme(colors: Colors): MD3Theme {
  const { background, card, text, primary, onPrimary } = colors;
  return {
    ...DefaultTheme,
    dark: colors === DARK,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    colors: {
      ...DefaultTheme.colors,
      primary,
      onPrimary,
      background,
      onBackground: text,
      surface: card,
      onSurface: text,
      inverseSurface: text,
      inverseOnSurface: background,
    },
  };
}

const PAPER_LIGHT = paperTheme(LIGHT);
const PAPER_DARK = paperTheme(DARK);

export function ThemeProvider({ children }: PropsWithChildren) {
  const choice = useGarden(({ settings }) => settings.theme);
  const system = useColorScheme();
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  const colors = isDark ? DARK : LIGHT;

  useEffect(() => {
    // So that the keyboard and the system's bars follow the choice too.
    if (Platform.OS !== 'web') Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={isDark ? PAPER_DARK : PAPER_LIGHT}>{children}</PaperProvider>
    </ColorsContext>
  );
}
