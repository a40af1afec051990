import { useState } from 'react';
import { addCalendarDays, getNoon, type LocalDate } from '@/core/calendar';
import type { NutritionEntry } from '@/core/model';
import { countEntriesThrough, getDailyTotals } from '@/core/nutrition';
import { IconButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { ChevronLeftIcon, ChevronRightIcon, SaladIcon } from '@/design/icons';
import { Cell, Row } from '@/design/layout';
import { useDiaryField, useFormatter, useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { EntryList } from '../history/EntryList';
import { DateField } from '../shared/dateFields';
import { DailyTotals } from './DailyTotals';
import { describeAmounts, useNutritionEntry } from './useNutritionEntry';

const text = strings.nutrition;

export function NutritionHistory() {
  const formatter = useFormatter();
  const today = useToday();
  const entries = useDiaryField('nutrition');
  const describeEntry = useNutritionEntry();
  // Null follows today across midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const date = pastDate ?? today;
  const selectDate = (newDate: LocalDate) => setPastDate(newDate < today ? newDate : null);

  function summarizeDay(entry: NutritionEntry): string {
    const { calories, waterMl } = getDailyTotals(entries, entry.date);
    return joinDetails(...describeAmounts({ calories, waterMl }, formatter));
  }

  return (
    <EntryList
      records={
        pastDate === null ? entries : entries.slice(0, countEntriesThrough(entries, pastDate))
      }
      getInstant={(entry) => getNoon(entry.date)}
      describeEntry={describeEntry}
      sectionBy="day"
      summarizeSection={summarizeDay}
    >
      <Card>
        <Row>
          <IconButton
            icon={ChevronLeftIcon}
            label={text.previousDay}
            onPress={() => selectDate(addCalendarDays(date, -1))}
          />
          <Cell>
            <DateField
              isLabelHidden
              label={text.day}
              lastDate={today}
              value={date}
              onChange={selectDate}
            />
          </Cell>
          <IconButton
            icon={ChevronRightIcon}
            label={text.nextDay}
            disabled={pastDate === null}
            onPress={() => selectDate(addCalendarDays(date, 1))}
          />
        </Row>
        <DailyTotals date={date} />
      </Card>
      {entries.length === 0 && <EmptyState icon={SaladIcon} {...text.empty} />}
    </EntryList>
  );
}
