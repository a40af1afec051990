import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { FontScaleContext, ThemeContext, THEMES } from './theme';

/** Subscribes to the phone's appearance and text size once, instead of in every component. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const { fontScale } = useWindowDimensions();
  return (
    <ThemeContext value={theme}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ThemeContext>
  );
}
