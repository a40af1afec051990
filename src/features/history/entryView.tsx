import type { Href } from 'expo-router';
import type { Command } from '@/core/commands/command';
import type { ListRowContent } from '@/design/ListRow';
import { Text } from '@/design/Text';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import type { DeleteRequest } from '../shared/useActions';

/** How one record looks in History, where it is edited and how it is deleted. */
export interface EntryView {
  readonly content: ListRowContent;
  readonly editHref: Href;
  readonly deleteRequest: DeleteRequest;
}

interface EntryDescription extends ListRowContent {
  readonly id: string;
  /** "shot", "weight". */
  readonly noun: string;
  /** Shown in bold at the end of the row. */
  readonly value?: string;
  readonly editPath: string;
  readonly deleteCommand: Command;
}

export function createEntryView({
  id,
  noun,
  value,
  editPath,
  deleteCommand,
  ...content
}: EntryDescription): EntryView {
  return {
    content: {
      trailing: value !== undefined && <Text variant="heading">{value}</Text>,
      ...content,
    },
    editHref: { pathname: editPath, params: { id } },
    deleteRequest: {
      command: deleteCommand,
      question: strings.history.deleteQuestion(noun),
      detail: joinDetails(content.title, content.subtitle, value),
      confirmation: strings.history.deleted(noun),
    },
  };
}
