import { useState } from 'react';
import { Card, ListCard } from '@/design/Card';
import { TextField } from '@/design/fields';
import { PencilIcon } from '@/design/icons';
import { ListRow } from '@/design/ListRow';
import { strings } from '@/i18n/strings';
import type { FieldProps } from './useField';

/** One row until it is tapped or has text, so that it does not lengthen the usual form. */
export function NoteField(field: FieldProps<string>) {
  const [display, setDisplay] = useState<'collapsed' | 'prefilled' | 'opened'>(
    field.value === '' ? 'collapsed' : 'prefilled',
  );
  if (display === 'collapsed') {
    return (
      <ListCard>
        <ListRow
          compact
          icon={PencilIcon}
          title={strings.common.addNote}
          trailing={null}
          onPress={() => setDisplay('opened')}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <TextField
        {...field}
        label={strings.common.note}
        multiline
        autoFocus={display === 'opened'}
      />
    </Card>
  );
}
