import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { toLocalDate } from '@/core/calendar';
import type { InjectionSite, Shot } from '@/core/model';
import { DEFAULT_SITE, getSiteUsage } from '@/core/sites';
import { Badge } from '@/design/Badge';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useCanUseFeature, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { usePlusAction } from '../plus/usePlusAction';
import type { FieldProps } from '../shared/useField';
import { BodyFigure } from './BodyFigure';
import { SiteMarker, type SiteState } from './SiteMarker';

const text = strings.sites;

interface SiteCardProps extends FieldProps<InjectionSite | null> {
  /** The earlier shots of every medication. */
  readonly otherShots: readonly Shot[];
  /** The site of the shot being edited, which stays available without Plus. */
  readonly savedSite: InjectionSite | null | undefined;
}

export function SiteCard({ value, onChange, otherShots, savedSite }: SiteCardProps) {
  const { formatDay } = useFormatter();
  const today = useToday();
  const canRotate = useCanUseFeature('injectionSites');
  const runWithPlus = usePlusAction('injectionSites');
  const usage = getSiteUsage(otherShots);
  const isLocked = (site: InjectionSite) =>
    !canRotate && site !== DEFAULT_SITE && site !== savedSite;

  function describeLastUse(site: InjectionSite): string {
    const lastUsedAt = usage.lastUsedAt[site];
    return lastUsedAt === undefined
      ? text.neverUsed
      : text.lastUsed(formatDay(toLocalDate(lastUsedAt), today));
  }

  function getSiteState(site: InjectionSite): SiteState {
    const isSuggested = canRotate && site === usage.leastRecentSite;
    const isLast = canRotate && site === usage.lastSite;
    const details = [
      strings.terms.sites[site],
      isSuggested && text.leastRecent,
      isLast && text.lastShot,
      isLocked(site) ? text.needsPlus : describeLastUse(site),
    ];
    return {
      isSelected: site === value,
      isSuggested,
      isLast,
      isLocked: isLocked(site),
      label: details.filter(Boolean).join(', '),
    };
  }

  const selectSite = (site: InjectionSite) =>
    isLocked(site) ? runWithPlus(() => onChange(site)) : onChange(site);

  return (
    <Card>
      <Row wrap spread align="flex-start">
        <Column gap="xs" style={styles.heading}>
          <Text variant="heading" role="heading">
            {text.title}
          </Text>
          <Text variant="caption">{value ? describeLastUse(value) : text.noneChosen}</Text>
        </Column>
        {value && <Badge label={strings.terms.sites[value]} />}
      </Row>
      <Row role="radiogroup" aria-label={text.title} gap="xs" align="flex-start">
        <BodyFigure view="front" getSiteState={getSiteState} onSelect={selectSite} />
        <BodyFigure view="back" getSiteState={getSiteState} onSelect={selectSite} />
      </Row>
      {canRotate ? (
        <Row wrap gap="md" style={styles.legend}>
          <LegendItem isSuggested label={text.leastRecent} />
          <LegendItem isLast label={text.lastShot} />
        </Row>
      ) : (
        <Text variant="caption" align="center">
          {text.plusHint}
        </Text>
      )}
    </Card>
  );
}

function LegendItem(state: SiteState) {
  return (
    <Row gap="xs">
      <Svg width={20} height={20} viewBox="0 0 32 32">
        <SiteMarker x={16} y={16} state={state} />
      </Svg>
      <Text variant="caption">{state.label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 0, maxWidth: '100%' },
  legend: { justifyContent: 'center' },
});
