import { Pressable, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import type { InjectionSite } from '@/core/model';
import { Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { MIN_TARGET_SIZE, radii } from '@/design/tokens';
import { strings } from '@/i18n/strings';
import { SiteMarker, type SiteState } from './SiteMarker';

const WIDTH = 126;
const HEIGHT = 216;
const CENTER_X = WIDTH / 2;

/** The right half of the body from neck to knee, with x measured from the centre line. */
const HALF_BODY_PATH =
  'M-0.5 30H7C7 39 9 42 16 44.5C24 47 32 47 37 53C42 59 42 70 44 82C45 90 49 96 51 106C53 116 54 124 56 131' +
  'C60 137 61 146 58 150C55 153 50 149 49 143C48 139 49 136 48 133C45 124 40 115 37 104C35 96 31 88 29 76' +
  'C28 86 26 94 26.5 104C27 114 33 124 34 140C35 160 30 184 27 204C26 212 23 216 17 216C11 216 8 212 7.5 204' +
  'C6 186 3 170 2.5 154C2.3 151 1.5 150 -0.5 150Z';

/** In both views the body's left is on the screen's left. `offsetX` is the distance from the centre line. */
const VIEWS = {
  front: {
    halfDetailPath: 'M4 52C10 50 16 51 21 50M1 147C8 142 16 136 24 131',
    rows: [
      { left: 'abdomenLeft', right: 'abdomenRight', offsetX: 15, y: 112 },
      { left: 'thighLeft', right: 'thighRight', offsetX: 18, y: 174 },
    ],
  },
  back: {
    halfDetailPath: 'M0 50V116M0 126V147C5 156 20 158 29 151M9 60C9 68 12 74 18 76',
    rows: [
      { left: 'upperArmLeft', right: 'upperArmRight', offsetX: 37, y: 78 },
      { left: 'buttockLeft', right: 'buttockRight', offsetX: 17, y: 134 },
    ],
  },
} as const;

interface BodyFigureProps {
  readonly view: keyof typeof VIEWS;
  readonly getSiteState: (site: InjectionSite) => SiteState;
  readonly onSelect: (site: InjectionSite) => void;
}

export function BodyFigure({ view, getSiteState, onSelect }: BodyFigureProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { halfDetailPath, rows } = VIEWS[view];
  const sites = rows.flatMap(({ left, right, offsetX, y }) => [
    { site: left, x: -offsetX, y, state: getSiteState(left) },
    { site: right, x: offsetX, y, state: getSiteState(right) },
  ]);

  return (
    <View style={styles.figure}>
      <View>
        <Svg
          width={WIDTH}
          height={HEIGHT}
          viewBox={`${-CENTER_X} 0 ${WIDTH} ${HEIGHT}`}
          aria-hidden
        >
          <G fill={colors.accentTint}>
            <Ellipse cx={0} cy={18} rx={14} ry={17} />
            <Path d={HALF_BODY_PATH} />
            <Path d={HALF_BODY_PATH} transform="scale(-1 1)" />
          </G>
          <G fill="none" stroke={colors.card} strokeWidth={1.4} strokeLinecap="round">
            <Path d={halfDetailPath} />
            <Path d={halfDetailPath} transform="scale(-1 1)" />
          </G>
          {sites.map(({ site, ...marker }) => (
            <SiteMarker key={site} {...marker} />
          ))}
        </Svg>
        {sites.map(({ site, x, y, state }) => (
          <Pressable
            key={site}
            role="radio"
            aria-checked={state.isSelected}
            aria-label={state.label}
            onPress={() => onSelect(site)}
            style={({ pressed }) => [
              styles.target,
              { left: x < 0 ? 0 : CENTER_X, top: y - TARGET_HEIGHT / 2 },
              pressed && styles.pressed,
            ]}
          />
        ))}
      </View>
      <Row spread style={styles.sides} aria-hidden>
        <Text variant="smallLabel">{strings.sites.left}</Text>
        <Text variant="smallLabel">{strings.sites.right}</Text>
      </Row>
      <Text variant="caption" align="center">
        {strings.sites.views[view]}
      </Text>
    </View>
  );
}

const TARGET_HEIGHT = MIN_TARGET_SIZE + 12;

const useStyles = createThemedStyles(({ colors }) => ({
  figure: { flex: 1, alignItems: 'center' },
  sides: { minWidth: 76, marginTop: 4 },
  target: {
    position: 'absolute',
    width: CENTER_X,
    height: TARGET_HEIGHT,
    borderRadius: radii.tile,
  },
  pressed: { backgroundColor: colors.accent, opacity: 0.15 },
}));
