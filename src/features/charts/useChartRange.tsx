import { useState } from 'react';
import { toLocalDate, type Instant } from '@/core/calendar';
import { getRecentRange } from '@/core/periods';
import { ChipGroup } from '@/design/Chips';
import { useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';

const SPANS = ['month', 'quarter', 'year', 'all'] as const;
const MONTH_COUNTS = { month: 1, quarter: 3, year: 12, all: null };

/** A range that ends today and starts no earlier than `firstInstant`, with the chips that choose it. */
export function useChartRange(firstInstant: Instant | undefined) {
  const today = useToday();
  const [span, setSpan] = useState<(typeof SPANS)[number]>('quarter');
  const firstDate = firstInstant === undefined ? today : toLocalDate(firstInstant);
  return {
    range: getRecentRange(MONTH_COUNTS[span], firstDate, today),
    rangeChips: (
      <ChipGroup
        fill
        label={strings.history.range}
        options={SPANS}
        getLabel={(option) => strings.history.spans[option]}
        value={span}
        onChange={setSpan}
      />
    ),
  };
}
