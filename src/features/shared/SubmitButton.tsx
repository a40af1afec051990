import { useStore } from 'zustand';
import { Banner } from '@/design/Banner';
import { ButtonContent, ButtonFrame } from '@/design/Button';
import { CheckIcon } from '@/design/icons';
import { strings } from '@/i18n/strings';
import type { FormActions } from './useEntryForm';

interface SubmitButtonProps {
  readonly form: FormActions;
  readonly label: string;
}

export function SubmitButton({ form, label }: SubmitButtonProps) {
  const errorMessage = useStore(form.saveStatus, (status) => status.errorMessage);
  return (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" title={strings.errors.notSavedTitle} message={errorMessage} />
      )}
      <ButtonFrame onPress={form.submitForm}>
        <SubmitLabel form={form} label={label} />
      </ButtonFrame>
    </>
  );
}

function SubmitLabel({ form, label }: SubmitButtonProps) {
  const isSaved = useStore(form.saveStatus, (status) => status.isSaved);
  return isSaved ? (
    <ButtonContent icon={CheckIcon} label={strings.common.saved} />
  ) : (
    <ButtonContent label={label} />
  );
}
