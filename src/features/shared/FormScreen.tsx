import type { ReactNode } from 'react';
import { Button } from '@/design/Button';
import { TrashIcon } from '@/design/icons';
import { Screen } from '@/design/Screen';
import { strings } from '@/i18n/strings';
import { SubmitButton } from './SubmitButton';
import type { DeleteRequest } from './useActions';
import type { FormActions } from './useEntryForm';

interface FormScreenProps {
  readonly title: string;
  readonly form: FormActions;
  /** Adds a Delete button, for an entry that is being edited. */
  readonly deleteRequest?: DeleteRequest;
  readonly children: ReactNode;
}

export function FormScreen({ title, form, deleteRequest, children }: FormScreenProps) {
  return (
    <Screen
      title={title}
      exit="close"
      footer={<SubmitButton form={form} label={strings.common.save} />}
    >
      {children}
      {deleteRequest && (
        <Button
          variant="danger"
          icon={TrashIcon}
          label={strings.common.delete}
          onPress={() => form.deleteEntry(deleteRequest)}
        />
      )}
    </Screen>
  );
}
