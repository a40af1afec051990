import type { Widget } from 'react-native-android-widget';
import { MINUTE_MS } from '../../src/core/calendar';
import { fontFamilies } from '../../src/design/tokens';
import { system } from '../../src/i18n/en/system';

// app.config.ts loads this file without the bundler, so its imports are relative.

const SHARED_OPTIONS = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: 30 * MINUTE_MS,
} satisfies Partial<Widget>;

/** `name` becomes a Java class name. Renaming it removes the widget from users' home screens. */
export const ANDROID_WIDGETS = {
  small: {
    ...SHARED_OPTIONS,
    ...system.smallWidget,
    name: 'NextShotSmall',
    minWidth: '110dp',
    targetCellWidth: 2,
    previewImage: './assets/widgets/small.png',
  },
  medium: {
    ...SHARED_OPTIONS,
    ...system.mediumWidget,
    name: 'NextShotMedium',
    minWidth: '250dp',
    targetCellWidth: 4,
    previewImage: './assets/widgets/medium.png',
  },
} satisfies Record<string, Widget>;

/** The library finds a font by its file name, which equals `family`. */
export const WIDGET_FONTS = Object.values(fontFamilies).map((family) => ({
  family,
  path: `./node_modules/@expo-google-fonts/manrope/${family.replace('Manrope_', '')}/${family}.ttf`,
}));
