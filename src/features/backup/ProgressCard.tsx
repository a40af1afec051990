import { Card } from '@/design/Card';
import { Meter } from '@/design/Meter';
import { strings } from '@/i18n/strings';

export function ProgressCard({ label, progress }: { label: string; progress: number }) {
  const percent = Math.floor(progress * 100);
  return (
    <Card
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Meter label={label} valueText={strings.backup.percent(percent)} ratio={progress} />
    </Card>
  );
}
