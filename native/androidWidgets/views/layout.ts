import type { HexColor } from 'react-native-android-widget';
import { spacing, type ColorName, type Colors } from '@/design/tokens';

/** In dp. */
export interface WidgetSize {
  readonly width: number;
  readonly height: number;
}

/** The sizes at which the views' dimensions apply unscaled. */
export const DESIGN_SIZES = {
  small: { width: 164, height: 164 },
  medium: { width: 340, height: 164 },
} satisfies Record<string, WidgetSize>;

const MIN_MEDIUM_WIDTH = 250;
const MIN_SCALE = 0.65;
const MAX_SCALE = 1.3;

export interface WidgetLayout {
  readonly variant: keyof typeof DESIGN_SIZES;
  readonly scale: number;
  readonly padding: number;
  /** The width that a line of text may fill. */
  readonly contentWidth: number;
  readonly colors: Record<ColorName, HexColor>;
}

export function createLayout({ width, height }: WidgetSize, colors: Colors): WidgetLayout {
  const variant = width >= MIN_MEDIUM_WIDTH ? 'medium' : 'small';
  const design = DESIGN_SIZES[variant];
  const fittedScale = Math.min(width / design.width, height / design.height);
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, fittedScale));
  const padding = spacing.lg * scale;
  return {
    variant,
    scale,
    padding,
    contentWidth: width - 2 * padding,
    colors: colors as WidgetLayout['colors'],
  };
}
