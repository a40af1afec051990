import { deleteWeight } from '@/core/commands/weights';
import type { WeightEntry } from '@/core/model';
import { HeartIcon, WeightIcon } from '@/design/icons';
import { useFormatter, useRuntime, useToday, useWeightUnit } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { createEntryView, type EntryView } from '../history/entryView';

export function useWeightEntry(): (entry: WeightEntry) => EntryView {
  const { platform } = useRuntime().services.device;
  const formatter = useFormatter();
  const today = useToday();
  const unit = useWeightUnit();

  return ({ id, kg, measuredAt, source }) =>
    createEntryView({
      id,
      noun: strings.weight.noun,
      editPath: '/log/weight',
      deleteCommand: deleteWeight(id),
      icon: source === 'health' ? HeartIcon : WeightIcon,
      title: formatter.formatRelativeDateTime(measuredAt, today),
      subtitle:
        source === 'health'
          ? strings.weight.fromHealthStore(strings.terms.healthStore[platform])
          : strings.weight.enteredByYou,
      value: formatter.formatWeight(kg, unit),
    });
}
