import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  DefaultTheme as PaperTheme,
  PaperProvider,
  configureFonts,
  type MD3Theme,
} from 'react-native-paper';
import { fonts } from './metrics';
import { DARK, LIGHT, type Palette } from './palette';
import { Colors } from './use-theme';

// Importing MD3LightTheme or MD3DarkTheme would bundle the whole of Paper.
function paperTheme(colors: Palette): MD3Theme {
  return {
    ...PaperTheme,
    dark: colors === DARK,
    fonts: configureFonts({
      config: {
        fontFamily: fonts.regular,
        fontWeight: '400',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...PaperTheme.colors,
      primary: colors.accent,
      background: colors.ground,
      surface: colors.ground,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outlineVariant: colors.hairline,
      error: colors.danger,
      backdrop: '#00000080',
    },
  };
}

/** Gives Paper and the navigator the app's look, once Inter has loaded. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
  const [loaded, error] = useFonts({
    'Inter-Regular': Inter_400Regular,
    'Inter-SemiBold': Inter_600SemiBold,
  });
  const themes = useMemo(() => {
    const base = colors === DARK ? DarkTheme : DefaultTheme;
    const own = {
      primary: colors.accent,
      background: colors.ground,
      card: colors.ground,
      text: colors.text,
      border: colors.hairline,
    };
    const navigation = { ...base, colors: { ...base.colors, ...own } };
    return { paper: paperTheme(colors), navigation };
  }, [colors]);

  if (!loaded && !error) return null;
  return (
    <PaperProvider theme={themes.paper}>
      <ThemeProvider value={themes.navigation}>
        <StatusBar style="auto" />
        <Colors value={colors}>{children}</Colors>
      </ThemeProvider>
    </PaperProvider>
  );
}
