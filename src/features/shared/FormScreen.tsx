import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/design/Banner';
import { Button } from '@/design/Button';
import { CheckIcon, TrashIcon } from '@/design/icons';
import { Screen } from '@/design/Screen';
import { strings } from '@/i18n/strings';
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

export function SubmitButton({ form, label }: { form: FormActions; label: string }) {
  const isSaved = useStore(form.saveStatus, (status) => status.isSaved);
  const errorMessage = useStore(form.saveStatus, (status) => status.errorMessage);
  return (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" title={strings.errors.notSavedTitle} message={errorMessage} />
      )}
      <Button
        icon={isSaved ? CheckIcon : undefined}
        label={isSaved ? strings.common.saved : label}
        onPress={form.submitForm}
      />
    </>
  );
}
