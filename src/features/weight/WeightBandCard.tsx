import { router } from 'expo-router';
import { View } from 'react-native';
import { BAND_HALF_WIDTH_KG, getDistanceFromBand, type WeightBand } from '@/core/maintenance';
import { convertToKg } from '@/core/weight';
import { Card } from '@/design/Card';
import { TargetIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { useDiaryField, useFormatter, useWeightUnit } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useWeightBand } from './useWeightBand';

const text = strings.weight;

export function WeightBandCard() {
  const { formatWeight } = useFormatter();
  const unit = useWeightUnit();
  const latest = useDiaryField('weights').at(-1);
  const band = useWeightBand();
  if (!band) return null;

  const distanceKg = latest ? getDistanceFromBand(latest.kg, band) : 0;
  // A smaller distance would display as "0.0".
  const isOutside = Math.abs(distanceKg) >= convertToKg(0.05, unit);
  const describeDistance = distanceKg > 0 ? text.aboveBand : text.belowBand;
  const flag = isOutside
    ? describeDistance(formatWeight(Math.abs(distanceKg), unit))
    : text.withinBand;
  return (
    <Card>
      <ListRow
        compact
        icon={TargetIcon}
        tone={isOutside ? 'notice' : 'accent'}
        title={latest ? flag : text.noWeightForBand}
        subtitle={text.band(band.label)}
        onPress={() => router.navigate('/settings/maintenance')}
      />
      {latest && <BandGauge kg={latest.kg} band={band} isOutside={isOutside} />}
    </Card>
  );
}

/** The band fills the middle half of the track. */
function BandGauge({ kg, band, isOutside }: { kg: number; band: WeightBand; isOutside: boolean }) {
  const styles = useStyles();
  const position = Math.min(
    1,
    Math.max(0, (kg - band.minKg + BAND_HALF_WIDTH_KG) / (4 * BAND_HALF_WIDTH_KG)),
  );
  return (
    <View style={styles.track}>
      <View style={styles.band} />
      <View
        style={[styles.marker, isOutside && styles.outsideMarker, { left: `${position * 100}%` }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 10,
    margin: spacing.sm,
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  band: {
    height: 10,
    marginHorizontal: '25%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    opacity: 0.4,
  },
  marker: {
    position: 'absolute',
    top: -6,
    width: 22,
    height: 22,
    marginLeft: -11,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  outsideMarker: { backgroundColor: colors.notice },
}));
