import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { fontFamilies } from './tokens';

export const FONT_SOURCES = {
  [fontFamilies.medium]: Manrope_500Medium,
  [fontFamilies.semibold]: Manrope_600SemiBold,
  [fontFamilies.bold]: Manrope_700Bold,
};
