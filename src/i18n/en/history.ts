import { capitalizeFirst, formatCount } from '../text';

type ChartFacts = Record<'name' | 'range' | 'first' | 'latest' | 'lowest' | 'highest', string> & {
  entryCount: number;
};

export const history = {
  tabs: {
    shots: 'Shots',
    weight: 'Weight',
    sideEffects: 'Side effects',
    nutrition: 'Nutrition',
    metrics: 'Metrics',
  },
  dosesTab: 'Doses',
  entryNoun: 'entry',
  deleteQuestion: (noun: string) => `Delete this ${noun}?`,
  deleted: (noun: string) => `${capitalizeFirst(noun)} deleted`,
  latest: 'Latest',
  range: 'Range',
  spans: { month: '1M', quarter: '3M', year: '1Y', all: 'All' },
  emptyRange: 'Nothing was logged in this range. Choose a longer one.',
  chartSummary: ({ name, range, entryCount, first, latest, lowest, highest }: ChartFacts) =>
    `${name} chart, ${range}: ${formatCount(entryCount, 'entry', 'entries')}. First ${first}, latest ${latest}, lowest ${lowest}, highest ${highest}.`,
};
