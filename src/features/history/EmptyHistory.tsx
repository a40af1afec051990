import { router, type Href } from 'expo-router';
import { Button } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import type { IconComponent } from '@/design/icons';

interface EmptyHistoryProps {
  readonly icon: IconComponent;
  readonly title: string;
  readonly message: string;
  readonly logLabel: string;
  readonly logHref: Href;
}

export function EmptyHistory({ logLabel, logHref, ...content }: EmptyHistoryProps) {
  return (
    <EmptyState {...content}>
      <Button label={logLabel} onPress={() => router.navigate(logHref)} />
    </EmptyState>
  );
}
