import { View } from 'react-native';
import type { IconComponent } from './icons';
import { createThemedStyles, useTheme } from './theme';
import { radii, type ColorName } from './tokens';

export type Tone = 'accent' | 'notice' | 'danger';

interface IconProps {
  readonly icon: IconComponent;
  readonly color?: ColorName;
  readonly size?: number;
}

export function Icon({ icon: Glyph, color = 'accent', size = 18 }: IconProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return <Glyph color={colors[color]} size={size} strokeWidth={1.9} style={styles.glyph} />;
}

/** An icon on a tinted square. */
export function IconTile({ icon, tone = 'accent' }: { icon: IconComponent; tone?: Tone }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[tone]]}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  glyph: { flexShrink: 0 },
  tile: {
    width: 36,
    height: 36,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  accent: { backgroundColor: colors.accentTint },
  notice: { backgroundColor: colors.noticeTint },
  danger: { backgroundColor: colors.dangerTint },
}));
