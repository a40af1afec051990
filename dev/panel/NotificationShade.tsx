import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { BellIcon } from '@/design/icons';
import { Column, Row } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { Text } from '@/design/Text';
import { useFormatter } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { useDevApp, usePhoneState } from './panelParts';

export function NotificationShade() {
  const { reminders } = useDevApp().standIns;
  const { formatDateTime } = useFormatter();
  const pending = usePhoneState('pendingNotifications');
  const displayed = usePhoneState('displayedNotifications');
  return (
    <Card title="Notifications on the phone">
      {displayed.map((notification) => (
        <Column key={notification.notificationId} gap="xs" role="article" aria-label="Notification">
          <ListRow
            compact
            icon={BellIcon}
            title={notification.title}
            subtitle={notification.body}
            trailing={
              <Row wrap>
                {notification.actions.map((type) => (
                  <Button
                    key={type}
                    compact
                    variant="tinted"
                    label={strings.reminders.actions[type]}
                    onPress={() => reminders.pressAction(notification, type)}
                  />
                ))}
              </Row>
            }
          />
        </Column>
      ))}
      <Text variant="caption">
        {joinDetails(
          `${pending.length} booked`,
          ...pending.slice(0, 3).map(({ fireAt }) => formatDateTime(fireAt)),
        )}
      </Text>
    </Card>
  );
}
