import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { SIDE_EFFECT_TYPES } from '@/core/model';
import { Card } from '@/design/Card';
import { Chip, ChipGroup } from '@/design/Chips';
import { FieldError } from '@/design/fields';
import { useCanUseFeature, useDiaryField, useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import type { FieldProps } from '../shared/useField';

const text = strings.sideEffects;

export function SideEffectTypeCard({
  value,
  onChange,
  error,
  offersCustomTypes,
}: FieldProps<string | null> & { offersCustomTypes: boolean }) {
  const { store } = useRuntime();
  const canLogCustomTypes = useCanUseFeature('customMetrics') && offersCustomTypes;
  const customTypes = useDiaryField('metrics').filter(
    ({ kind }) => canLogCustomTypes && kind === 'scale1to5',
  );
  const labels = new Map<string, string>([
    ...SIDE_EFFECT_TYPES.map((type) => [type, strings.terms.sideEffects[type]] as const),
    ...customTypes.map(({ id, name }) => [id, name] as const),
  ]);

  // Selects the type that the user creates through "Your own".
  const selectType = useEffectEvent(onChange);
  useEffect(
    () =>
      store.subscribe(({ diary }, previous) => {
        const created = diary.metrics.find(
          (metric) => metric.kind === 'scale1to5' && !previous.diary.metrics.includes(metric),
        );
        if (created) selectType(created.id);
      }),
    [store],
  );

  return (
    <Card>
      <ChipGroup
        label={text.type}
        options={[...labels.keys()]}
        getLabel={(type) => labels.get(type) ?? type}
        value={value}
        onChange={onChange}
      >
        {offersCustomTypes && (
          <Chip
            label={text.yourOwn}
            onPress={() => router.navigate('/metrics/edit?kind=scale1to5')}
          />
        )}
      </ChipGroup>
      <FieldError message={error} />
    </Card>
  );
}
