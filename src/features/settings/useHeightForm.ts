import * as v from 'valibot';
import type { Command } from '@/core/commands/command';
import type { Preferences } from '@/core/commands/settings';
import { useDiaryField, useFormatter } from '@/diary/hooks';
import { useEntryForm } from '../shared/useEntryForm';
import { useField } from '../shared/useField';
import { createHeightInput, createHeightSchema } from './heightInput';

/** The units and height form of both onboarding and Settings. */
export function useHeightForm(
  createCommand: (preferences: Partial<Preferences>) => Command,
  onSaved?: () => void,
) {
  const settings = useDiaryField('settings');
  const formatter = useFormatter();
  const form = useEntryForm({
    defaultValues: { height: createHeightInput(settings.heightCm, settings.unitSystem, formatter) },
    createSchema: ({ height }) =>
      v.object({ height: createHeightSchema(height.unitSystem, formatter) }),
    buildRequest: (parsed, { height }) => ({
      command: createCommand({ heightCm: parsed.height, unitSystem: height.unitSystem }),
    }),
    onSaved,
  });
  return { form, height: useField(form, 'height') };
}
