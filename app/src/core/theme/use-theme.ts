import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DARK, LIGHT, type Palette } from './palette';
import { useTextScale } from './text-scale';

/** Spares each word on a screen its own listener for the system's theme. */
export const Colors = createContext(LIGHT);

export function useColors(): Palette {
  return use(Colors);
}

/** Makes a hook for styles that use the palette, built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useColors() === DARK ? dark : light;
  };
}

/** True where a fixed header would leave too little room for what it heads. */
export function useCramped(): boolean {
  return useWindowDimensions().height / useTextScale() < 620;
}
