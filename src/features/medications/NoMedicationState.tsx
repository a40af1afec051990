import { router } from 'expo-router';
import { Button } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import { PlusIcon, SyringeIcon } from '@/design/icons';
import { useDiaryField } from '@/diary/hooks';
import { strings } from '@/i18n/strings';

const text = strings.medications;

export function NoMedicationState() {
  const hasArchived = useDiaryField('medications').length > 0;
  return (
    <EmptyState
      icon={SyringeIcon}
      title={hasArchived ? text.noneActiveTitle : text.emptyTitle}
      message={hasArchived ? text.noneActiveMessage : text.emptyMessage}
    >
      <Button icon={PlusIcon} label={text.add} onPress={() => router.navigate('/medication/new')} />
    </EmptyState>
  );
}
