import { router } from 'expo-router';
import { Button, IconButton } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { PlusIcon, SlidersHorizontalIcon, TrashIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { Screen } from '@/design/Screen';
import { useCanUseFeature, useDiary } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { PlusGate } from '../plus/PlusGate';
import { useActions } from '../shared/useActions';
import { createMetricDeleteRequest } from './createMetricDeleteRequest';
import { MetricsReadOnlyBanner } from './MetricsReadOnlyBanner';

const text = strings.metrics;

export function MetricsScreen() {
  const diary = useDiary();
  const canEdit = useCanUseFeature('customMetrics');
  const { confirmAndDelete } = useActions();
  const addButton = (
    <Button icon={PlusIcon} label={text.add} onPress={() => router.navigate('/metrics/edit')} />
  );

  return (
    // Existing metrics stay readable and deletable after Plus ends.
    <PlusGate feature="customMetrics" isExempt={diary.metrics.length > 0}>
      <Screen title={text.title} exit="back">
        {!canEdit && <MetricsReadOnlyBanner />}
        {diary.metrics.length === 0 ? (
          <EmptyState icon={SlidersHorizontalIcon} {...text.empty}>
            {addButton}
          </EmptyState>
        ) : (
          <>
            <ListCard>
              {diary.metrics.map((metric) => (
                <ListRow
                  key={metric.id}
                  icon={SlidersHorizontalIcon}
                  title={metric.name}
                  subtitle={text.describe(metric)}
                  onPress={
                    canEdit
                      ? () =>
                          router.navigate({ pathname: '/metrics/edit', params: { id: metric.id } })
                      : undefined
                  }
                  trailing={
                    canEdit ? undefined : (
                      <IconButton
                        icon={TrashIcon}
                        label={text.deleteLabel(metric.name)}
                        onPress={() => confirmAndDelete(createMetricDeleteRequest(diary, metric))}
                      />
                    )
                  }
                />
              ))}
            </ListCard>
            {addButton}
          </>
        )}
      </Screen>
    </PlusGate>
  );
}
