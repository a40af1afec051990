import { useState } from 'react';
import { toLocalDate, type Instant } from '@/core/calendar';
import { getRecentRange, MONTH_COUNT_BY_SPAN, RECENT_SPANS } from '@/core/periods';
import { ChipGroup } from '@/design/Chips';
import { useToday } from '@/diary/hooks';
import { strings } from '@/i18n/strings';

/** A range that ends today and starts no earlier than `firstInstant`, with the chips that choose it. */
export function useChartRange(firstInstant: Instant | undefined) {
  const today = useToday();
  const [span, setSpan] = useState<(typeof RECENT_SPANS)[number]>('quarter');
  const firstDate = firstInstant === undefined ? today : toLocalDate(firstInstant);
  return {
    range: getRecentRange(MONTH_COUNT_BY_SPAN[span], firstDate, today),
    rangeChips: (
      <ChipGroup
        fill
        label={strings.history.range}
        options={RECENT_SPANS}
        getLabel={(option) => strings.history.spans[option]}
        value={span}
        onChange={setSpan}
      />
    ),
  };
}
