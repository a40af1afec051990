import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens';

export interface Theme {
  readonly scheme: 'light' | 'dark';
  readonly colors: Colors;
}

const THEMES = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
} as const satisfies Record<string, Theme>;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Returns a hook for a style sheet that is built once per theme, on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();

  function getSheet(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(buildStyles(theme));
    sheets.set(theme, sheet);
    return sheet;
  }

  return function useStyles() {
    return getSheet(useTheme());
  };
}
