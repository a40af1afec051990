import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens';

export interface Theme {
  readonly scheme: 'light' | 'dark';
  readonly colors: Colors;
}

export const THEMES = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
} as const satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(THEMES.light);
export const FontScaleContext = createContext(1);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useFontScale(): number {
  return use(FontScaleContext);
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

/** One style for each entry of `values`, for use in a style sheet. */
export function mapToStyles<Key extends string, Value, Style>(
  values: Record<Key, Value>,
  toStyle: (value: Value) => Style,
): Record<Key, Style> {
  const entries = Object.entries<Value>(values).map(([key, value]) => [key, toStyle(value)]);
  return Object.fromEntries(entries);
}
