import { useEffect, useState, type ReactNode } from 'react';
import type { Instant } from '@/core/calendar';
import type { Countdown, SnapshotDisplay, SnapshotEntry } from '@/core/snapshot';
import type { Tone } from '@/design/Icon';
import { ClockIcon, DropletIcon, LockIcon, type IconComponent } from '@/design/icons';
import { useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { ROUTE_ICONS } from '../shared/routeIcons';

export interface WidgetProps {
  readonly display: SnapshotDisplay;
  readonly showsNames: boolean;
  /** Android widgets cannot run a timer. */
  readonly hasTimer?: boolean;
}

interface WidgetContent {
  readonly icon: IconComponent;
  readonly tone: Tone;
  readonly title: string;
  /** "Wegovy · 0.5 mg", if the widget may display it. */
  readonly medicationLine?: string;
  readonly headline: ReactNode;
  readonly detail: string;
  readonly footer: string;
  readonly summary: string;
}

/** "1:24:09", counting down each second and stopping at zero. */
function LiveTimer({ until }: { until: Instant }) {
  const { clock } = useRuntime().services;
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const interval = setInterval(() => setNow(clock.getNow()), 1000);
    return () => clearInterval(interval);
  }, [clock]);

  const secondCount = Math.max(0, Math.ceil((until - now) / 1000));
  const minutesAndSeconds = [Math.floor(secondCount / 60) % 60, secondCount % 60].map((part) =>
    String(part).padStart(2, '0'),
  );
  return [Math.floor(secondCount / 3600), ...minutesAndSeconds].join(':');
}

export function describeRing({ progress, ringValue, ringUnit }: SnapshotEntry) {
  return { progress, value: ringValue, caption: ringUnit };
}

export function describeCountdown(
  { medication, entry }: Countdown,
  { showsNames, hasTimer = true }: Omit<WidgetProps, 'display'>,
): WidgetContent {
  const isMissed = entry.phase === 'notLogged';
  return {
    ...entry,
    icon: isMissed ? ClockIcon : ROUTE_ICONS[medication.route],
    tone: isMissed ? 'notice' : 'accent',
    medicationLine: showsNames ? joinDetails(medication.name, medication.doseText) : undefined,
    headline:
      entry.phase === 'shotDay' && hasTimer ? <LiveTimer until={entry.dueAt} /> : entry.headline,
  };
}

/** The text of the soonest countdown, or of the notice that replaces it. */
export function describeDisplay({ display, ...options }: WidgetProps): WidgetContent {
  if (display.kind === 'countdowns') return describeCountdown(display.countdowns[0], options);
  const frame = { icon: DropletIcon, tone: 'accent', title: strings.common.appName } as const;
  if (display.kind === 'noData')
    return {
      ...frame,
      ...strings.snapshot.noData,
      footer: '',
      summary: strings.snapshot.noData.headline,
    };
  return {
    ...frame,
    ...display.notice,
    icon: display.notice.kind === 'withoutPlus' ? LockIcon : DropletIcon,
  };
}
