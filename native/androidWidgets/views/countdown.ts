import type { Countdown } from '@/core/snapshot';
import type { WidgetLayout } from './layout';

export interface CountdownProps extends Countdown {
  readonly layout: WidgetLayout;
  readonly showsName: boolean;
  /** When the widget was drawn. Android can delay a redraw by hours. */
  readonly asOfLine: string;
}

/** TalkBack cannot read the widget's image, so this label repeats all of it. */
export function buildCountdownLabel({
  medication,
  entry,
  showsName,
  asOfLine,
}: CountdownProps): string {
  const label = `${entry.accessibilityLabel} ${asOfLine}. ${medication.logLabel}.`;
  return showsName ? `${medication.name}, ${medication.doseText}. ${label}` : label;
}
