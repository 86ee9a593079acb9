import { useColorScheme, type StyleSheet } from 'react-native';
import { DARK, LIGHT, type Colours } from './colours';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColours(): Colours {
  return useIsDark() ? DARK : LIGHT;
}

/** Makes a hook that gives these styles for the current appearance. Both sets are built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const light = build(LIGHT);
  const dark = build(DARK);
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
