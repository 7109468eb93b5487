import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import {
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  configureFonts,
  type MD3Theme,
} from 'react-native-paper';
import { fonts } from './metrics';
import { DARK, type Palette } from './palette';
import { useColors } from './use-theme';

function paperTheme(colors: Palette): MD3Theme {
  const base = colors === DARK ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({
      config: {
        fontFamily: fonts.regular,
        fontWeight: '400',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...base.colors,
      primary: colors.green,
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
  const colors = useColors();
  const [loaded, error] = useFonts({
    'Inter-Regular': Inter_400Regular,
    'Inter-SemiBold': Inter_600SemiBold,
  });
  const themes = useMemo(() => {
    const base = colors === DARK ? DarkTheme : DefaultTheme;
    const own = {
      primary: colors.green,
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
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
