import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { useForm, type Control, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { useDialog } from '@/design/Dialog';
import { closeScreen } from '@/design/ScreenHeader';
import { showToast } from '@/design/Toast';
import { useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { useActions, type CommandRequest, type DeleteRequest } from './useActions';

interface EntryFormOptions<Values extends FieldValues, Parsed> {
  readonly defaultValues: Values;
  /** Receives the values because one field's rules can depend on another field. */
  readonly createSchema: (values: Values) => v.GenericSchema<unknown, Parsed>;
  /** May ask questions first. Undefined cancels the save and keeps the form. */
  readonly buildRequest: (
    parsed: Parsed,
    values: Values,
  ) => CommandRequest | Promise<CommandRequest | undefined>;
  /** Replaces closing the form. */
  readonly onSaved?: () => void | Promise<void>;
}

interface SaveStatus {
  /** True from the write until the form has closed. */
  readonly isSaved: boolean;
  readonly errorMessage: string | undefined;
}

export interface FormActions {
  /** A store, so that a change renders only the Save button. */
  readonly saveStatus: StoreApi<SaveStatus>;
  submitForm(): Promise<void>;
  deleteEntry(request: DeleteRequest): Promise<void>;
}

export interface EntryForm<Values extends FieldValues> extends FormActions {
  readonly control: Control<Values, unknown, unknown>;
}

/** Validates, saves once however often Save is tapped, and asks before discarding edits. */
export function useEntryForm<Values extends FieldValues, Parsed>({
  defaultValues,
  createSchema,
  buildRequest,
  onSaved,
}: EntryFormOptions<Values, Parsed>): EntryForm<Values> {
  const { store, services } = useRuntime();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { saveCommand, reportError, confirmAndDelete } = useActions();
  const [saveStatus] = useState(() =>
    createStore<SaveStatus>(() => ({ isSaved: false, errorMessage: undefined })),
  );
  const phase = useRef<'editing' | 'saving' | 'finished'>('editing');
  const {
    control,
    handleSubmit,
    getValues,
    formState: { isDirty },
  } = useForm<Values, unknown, Parsed>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values, context, options) =>
      valibotResolver(createSchema(values) as v.GenericSchema<Values, Parsed>)(
        values,
        context,
        options,
      ),
  });

  useEffect(() => {
    if (!isDirty) return;
    store.setState(({ editedFormCount }) => ({ editedFormCount: editedFormCount + 1 }));
    return () =>
      store.setState(({ editedFormCount }) => ({ editedFormCount: editedFormCount - 1 }));
  }, [isDirty, store]);

  usePreventRemove(isDirty, async ({ data }) => {
    const { discardTitle: title, discardMessage: message, discard, keepEditing } = strings.forms;
    const canLeave =
      phase.current === 'finished' ||
      (await showDialog({
        title,
        message,
        buttons: [{ value: true, label: discard, variant: 'danger' }],
        cancelLabel: keepEditing,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  // The user may have closed the form during the write, and the screen below it must stay open.
  function closeForm(): void {
    if (navigation.isFocused()) closeScreen();
  }

  async function saveParsedValues(parsed: Parsed): Promise<void> {
    const request = await buildRequest(parsed, getValues());
    if (!request) return;
    const toast = await saveCommand(request);
    phase.current = 'finished';
    if (toast) {
      // Closing takes longer than saving, so the button confirms first.
      saveStatus.setState({ isSaved: true });
      await services.clock.waitForPaint();
    }
    await (onSaved ?? closeForm)();
    if (toast) showToast(toast);
  }

  async function submitForm(): Promise<void> {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    saveStatus.setState({ errorMessage: undefined });
    await handleSubmit(saveParsedValues)().catch((error: unknown) =>
      saveStatus.setState({ errorMessage: reportError(error) }),
    );
    if (phase.current === 'saving') phase.current = 'editing';
  }

  async function deleteEntry(request: DeleteRequest): Promise<void> {
    if (!(await confirmAndDelete(request))) return;
    phase.current = 'finished';
    closeForm();
  }

  return {
    control: control as EntryForm<Values>['control'],
    saveStatus,
    submitForm,
    deleteEntry,
  };
}
