import { MINUTE_MS, type Instant } from '@/core/calendar';
import {
  getIntervalProgress,
  type DoseStatus,
  type MedicationStatus,
} from '@/core/schedule/status';
import { getRingColors, Ring } from '@/design/Ring';
import { useFontScale, useTheme } from '@/design/theme';
import { useCurrentMinute } from '@/diary/hooks';
import { strings } from '@/i18n/strings';

function getRingText(
  { phase, dueAt }: DoseStatus,
  now: Instant,
): { value: string; caption: string } {
  if (phase === 'due') return { value: strings.snapshot.due, caption: strings.snapshot.todayUnit };
  if (phase === 'notLogged')
    return { value: strings.common.noValue, caption: strings.terms.notLogged };
  return {
    value: strings.home.timeLeft(Math.ceil((dueAt - now) / MINUTE_MS)),
    caption: strings.home.toGo,
  };
}

export function CountdownRing({ medication, status }: MedicationStatus) {
  const now = useCurrentMinute();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  return (
    <Ring
      {...getRingText(status, now)}
      size={112 * Math.min(2, Math.max(1, fontScale))}
      progress={getIntervalProgress(medication, status, now)}
      colors={getRingColors(colors, status.phase === 'notLogged' ? 'notice' : 'accent')}
    />
  );
}
