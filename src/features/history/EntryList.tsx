import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { splitIntoRuns } from '@/core/arrays';
import { toLocalDate, type Instant, type LocalDate } from '@/core/calendar';
import { SectionHeading } from '@/design/Card';
import { Column } from '@/design/layout';
import { SCREEN_PADDING } from '@/design/Screen';
import { SwipeableRow } from '@/design/SwipeableRow';
import { SwipeArea } from '@/design/SwipeArea';
import { spacing } from '@/design/tokens';
import { useFormatter, useToday } from '@/diary/hooks';
import { useActions } from '../shared/useActions';
import type { EntryView } from './entryView';

/** More records are grouped into sections only as the user scrolls. */
const INITIAL_RECORD_COUNT = 100;
const SECTION_KEY_LENGTHS = { month: 'YYYY-MM'.length, day: 'YYYY-MM-DD'.length };

interface EntryListProps<Entry> {
  /** In ascending order of `getInstant`. The list shows the newest first. */
  readonly records: readonly Entry[];
  readonly getInstant: (record: Entry) => Instant;
  readonly describeEntry: (record: Entry) => EntryView;
  readonly sectionBy?: keyof typeof SECTION_KEY_LENGTHS;
  /** The figure beside a section's heading, given one record of that section. */
  readonly summarizeSection?: (record: Entry) => string;
  /** The summary above the list. */
  readonly children: ReactNode;
}

type ListItem<Entry> =
  | { readonly type: 'heading'; readonly record: Entry }
  | {
      readonly type: 'entry';
      readonly record: Entry;
      readonly isFirst: boolean;
      readonly isLast: boolean;
    };

function buildItems<Entry>(
  records: readonly Entry[],
  getSectionKey: (record: Entry) => string,
): ListItem<Entry>[] {
  const keyedRecords = records.map((record) => ({ record, key: getSectionKey(record) })).reverse();
  return splitIntoRuns(keyedRecords, (first, other) => first.key === other.key).flatMap(
    (section) => [
      { type: 'heading' as const, record: section[0].record },
      ...section.map(({ record }, index) => ({
        type: 'entry' as const,
        record,
        isFirst: index === 0,
        isLast: index === section.length - 1,
      })),
    ],
  );
}

/** The body of every History tab. */
export function EntryList<Entry extends { id: string }>({
  records,
  getInstant,
  describeEntry,
  sectionBy = 'month',
  summarizeSection,
  children,
}: EntryListProps<Entry>) {
  const [recordCount, setRecordCount] = useState(INITIAL_RECORD_COUNT);
  const getDate = (record: Entry) => toLocalDate(getInstant(record));
  const items = buildItems(records.slice(-recordCount), (record) =>
    getDate(record).slice(0, SECTION_KEY_LENGTHS[sectionBy]),
  );

  return (
    <SwipeArea>
      <FlatList
        data={items}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <EntryHeading
              record={item.record}
              date={getDate(item.record)}
              sectionBy={sectionBy}
              summarizeSection={summarizeSection}
            />
          ) : (
            <EntryRow {...item} describeEntry={describeEntry} />
          )
        }
        keyExtractor={({ type, record }) => `${type}/${record.id}`}
        initialNumToRender={6}
        windowSize={5}
        onEndReached={
          recordCount < records.length ? () => setRecordCount(recordCount * 2) : undefined
        }
        onEndReachedThreshold={3}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<Column gap="md">{children}</Column>}
      />
    </SwipeArea>
  );
}

type EntryHeadingProps<Entry> = Pick<EntryListProps<Entry>, 'sectionBy' | 'summarizeSection'> & {
  record: Entry;
  date: LocalDate;
};

function EntryHeading<Entry>({
  record,
  date,
  sectionBy,
  summarizeSection,
}: EntryHeadingProps<Entry>) {
  const formatter = useFormatter();
  const today = useToday();
  const title =
    sectionBy === 'day'
      ? formatter.formatRelativeDay(date, today)
      : formatter.formatLocalDate(date, 'month');
  return (
    <View style={styles.heading}>
      <SectionHeading title={title} summary={summarizeSection?.(record)} />
    </View>
  );
}

type EntryRowProps<Entry> = Pick<EntryListProps<Entry>, 'describeEntry'> &
  Extract<ListItem<Entry>, { type: 'entry' }>;

function EntryRow<Entry extends { id: string }>({
  record,
  isFirst,
  isLast,
  describeEntry,
}: EntryRowProps<Entry>) {
  const { confirmAndDelete } = useActions();
  const { content, editHref, deleteRequest } = describeEntry(record);
  return (
    <SwipeableRow
      rowKey={record.id}
      content={content}
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => router.navigate(editHref)}
      onDelete={() => confirmAndDelete(deleteRequest)}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_PADDING, paddingTop: spacing.xs },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
