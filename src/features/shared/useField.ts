import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { EntryForm } from './useEntryForm';

/** The props that every field component takes. */
export interface FieldProps<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly error?: string;
}

export function useField<Values extends FieldValues, Name extends FieldPath<Values>>(
  form: EntryForm<Values>,
  name: Name,
  dependentFields?: FieldPath<Values>[],
) {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control: form.control, name, rules: { deps: dependentFields } });
  const props: FieldProps<Values[Name]> = {
    value: value as Values[Name],
    onChange,
    error: fieldState.error?.message,
  };
  return { ...props, inputRef: ref };
}
