import Svg, { Path } from 'react-native-svg';
import { MARK_PATHS } from './markPaths';
import { useTheme } from './theme';

export function Mark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {MARK_PATHS.map((path) => (
        <Path
          key={path.d}
          {...path}
          fill="none"
          stroke={colors.onHeader}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
