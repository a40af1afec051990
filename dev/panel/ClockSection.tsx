import { useState } from 'react';
import { HOUR_MS, type Instant } from '@/core/calendar';
import { Card } from '@/design/Card';
import { Chip, ChipRow } from '@/design/Chips';
import { useFormatter, useNow } from '@/diary/hooks';
import { useDevApp, usePhoneState } from './panelParts';

const HOURS_BY_LABEL = { '+1 hour': 1, '+1 day': 24, '+1 week': 7 * 24 };

export function ClockSection() {
  const {
    runtime,
    standIns: { clock },
    DatePicker,
  } = useDevApp();
  const [nextReminder] = usePhoneState('pendingNotifications');
  const [isPicking, setPicking] = useState(false);
  const now = useNow();

  function setTime(instant: Instant) {
    setPicking(false);
    clock.setNow(instant);
  }

  return (
    <Card title={`Clock: ${useFormatter().formatDateTime(now)}`}>
      <ChipRow role="group" label="Clock">
        {Object.entries(HOURS_BY_LABEL).map(([label, hourCount]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => setTime(clock.getNow() + hourCount * HOUR_MS)}
          />
        ))}
        {nextReminder && (
          <Chip label="To next reminder" onPress={() => setTime(nextReminder.fireAt)} />
        )}
        <Chip label="Set clock" onPress={() => setPicking(true)} />
        <Chip label="Real time" onPress={() => setTime(Date.now())} />
        <Chip label="Foreground the app" onPress={runtime.refreshInForeground} />
      </ChipRow>
      {isPicking && (
        <DatePicker
          title="Clock"
          mode="datetime"
          value={now}
          onConfirm={setTime}
          onCancel={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
