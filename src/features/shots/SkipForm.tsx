import * as v from 'valibot';
import { updateShotNote } from '@/core/commands/shots';
import type { Shot } from '@/core/model';
import { Footnote, ListCard } from '@/design/Card';
import { ListRow } from '@/design/ListRow';
import { strings } from '@/i18n/strings';
import { noteSchema } from '../shared/fieldSchemas';
import { FormScreen } from '../shared/FormScreen';
import { NoteField } from '../shared/NoteField';
import { useEntryForm } from '../shared/useEntryForm';
import { useField } from '../shared/useField';
import { useShotEntry } from './useShotEntry';

export function SkipForm({ skip }: { skip: Shot }) {
  const { content, deleteRequest } = useShotEntry()(skip);
  const form = useEntryForm({
    defaultValues: { note: skip.note },
    createSchema: () => v.object({ note: noteSchema }),
    buildRequest: ({ note }) => ({
      command: updateShotNote(skip.id, note),
      confirmation: strings.common.changesSaved,
    }),
  });
  const note = useField(form, 'note');

  return (
    <FormScreen title={strings.shots.skipTitle} form={form} deleteRequest={deleteRequest}>
      <ListCard>
        <ListRow {...content} note={undefined} />
      </ListCard>
      <NoteField {...note} />
      <Footnote>{strings.shots.skipNote}</Footnote>
    </FormScreen>
  );
}
