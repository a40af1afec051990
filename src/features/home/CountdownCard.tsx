import { router } from 'expo-router';
import { toLocalDate } from '@/core/calendar';
import { skipDose } from '@/core/commands/shots';
import { getDueAt } from '@/core/schedule/dueDates';
import type { MedicationStatus } from '@/core/schedule/status';
import { findLastTakenShot, getMedicationShots } from '@/core/shots';
import { Banner } from '@/design/Banner';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconCaption, LabeledValue } from '@/design/Figure';
import { ClockIcon, PersonStandingIcon } from '@/design/icons';
import { Cell, Column, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useCanUseFeature, useDiaryField, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { MedicationBadges } from '../medications/MedicationBadges';
import { ReadOnlyBanner } from '../medications/ReadOnlyBanner';
import { useReadOnlyReason } from '../medications/useReadOnlyReason';
import { PendingReminders } from '../reminders/PendingReminders';
import { ROUTE_ICONS } from '../shared/routeIcons';
import { useActions } from '../shared/useActions';
import { CountdownRing } from './CountdownRing';

const { terms } = strings;
const MAX_INLINE_NAME_LENGTH = 16;

export function CountdownCard({ medication, status }: MedicationStatus) {
  const formatter = useFormatter();
  const today = useToday();
  const isReadOnly = useReadOnlyReason(medication) !== null;
  const canChooseSite = useCanUseFeature('injectionSites') && medication.route === 'injection';
  const lastShot = findLastTakenShot(getMedicationShots(useDiaryField('shots'), medication.id));
  const fitsBesideRing = medication.name.length <= MAX_INLINE_NAME_LENGTH;
  const heading = (
    <Row wrap gap="xs">
      <Text variant="heading" role="heading">
        {medication.name}{' '}
      </Text>
      <MedicationBadges medication={medication} />
    </Row>
  );

  return (
    <Card role="group" aria-label={medication.name}>
      {!fitsBesideRing && heading}
      <Row wrap gap="lg">
        <CountdownRing medication={medication} status={status} />
        <Cell minWidth={124}>
          <Column gap="xs">
            {fitsBesideRing && heading}
            {status.phase === 'due' ? (
              <LabeledValue label={terms.dueToday}>
                {strings.snapshot.since(formatter.formatTime(status.dueAt))}
              </LabeledValue>
            ) : (
              <LabeledValue label={terms.nextShot[medication.route]}>
                {formatter.formatRelativeDateTime(getDueAt(medication, status.upcomingDate), today)}
              </LabeledValue>
            )}
            <LabeledValue label={terms.lastShot[medication.route]}>
              {lastShot
                ? joinDetails(
                    formatter.formatRelativeDay(toLocalDate(lastShot.takenAt), today),
                    lastShot.site && terms.sites[lastShot.site],
                  )
                : strings.snapshot.noneLogged}
            </LabeledValue>
          </Column>
        </Cell>
      </Row>
      {status.phase === 'notLogged' && (
        <Banner
          icon={ClockIcon}
          title={strings.home.notLogged(formatter.formatDay(status.doseDate, today))}
        />
      )}
      {isReadOnly ? (
        <ReadOnlyBanner medication={medication} />
      ) : (
        <DoseButtons medication={medication} status={status} />
      )}
      {canChooseSite && lastShot?.site === null && (
        <Button
          compact
          variant="tinted"
          icon={PersonStandingIcon}
          label={strings.home.addSite}
          onPress={() => router.navigate({ pathname: '/log/shot', params: { id: lastShot.id } })}
        />
      )}
      {status.missedDate !== null && status.missedDate !== status.doseDate && (
        <IconCaption icon={ClockIcon}>
          {strings.home.notLogged(formatter.formatDay(status.missedDate, today))}
        </IconCaption>
      )}
      <PendingReminders medication={medication} />
    </Card>
  );
}

function DoseButtons({ medication: { id: medicationId, route }, status }: MedicationStatus) {
  const { runCommand } = useActions();
  const confirmation = strings.shots.skipSaved(useFormatter().formatInstant(status.dueAt, 'day'));
  return (
    <Row wrap>
      <Cell minWidth={140}>
        <Button
          icon={ROUTE_ICONS[route]}
          label={terms.logShot[route]}
          onPress={() => router.navigate({ pathname: '/log/shot', params: { medicationId } })}
        />
      </Cell>
      {status.doseDate === status.missedDate && (
        <Cell minWidth={72}>
          <Button
            variant="tinted"
            label={strings.reminders.actions.skip}
            onPress={() =>
              runCommand({ command: skipDose(medicationId, status.doseDate), confirmation })
            }
          />
        </Cell>
      )}
    </Row>
  );
}
