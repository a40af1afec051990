import { Circle, G } from 'react-native-svg';
import { useTheme } from '@/design/theme';

export interface SiteState {
  readonly label: string;
  readonly isSelected?: boolean;
  readonly isSuggested?: boolean;
  readonly isLast?: boolean;
  readonly isLocked?: boolean;
}

/** Selected is filled, suggested has a dashed halo, and last used has a centre dot. */
export function SiteMarker({ x, y, state }: { x: number; y: number; state: SiteState }) {
  const { colors } = useTheme();
  const { isSelected, isSuggested, isLast, isLocked } = state;
  const outline = isLast ? colors.notice : colors.secondaryText;
  return (
    <G opacity={isLocked ? 0.55 : 1}>
      {isSuggested && (
        <Circle
          cx={x}
          cy={y}
          r={14}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray="4 3.33"
        />
      )}
      <Circle
        cx={x}
        cy={y}
        r={9}
        fill={isSelected ? colors.accent : colors.card}
        stroke={isSelected ? colors.accent : outline}
        strokeWidth={1.8}
      />
      {isLast && (
        <Circle cx={x} cy={y} r={3.6} fill={isSelected ? colors.onAccent : colors.notice} />
      )}
    </G>
  );
}
