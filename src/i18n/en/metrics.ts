import type { CustomMetric, MetricKind } from '@/core/model';
import { joinDetails } from '../text';

const kinds: Record<MetricKind, string> = { number: 'Number', scale1to5: 'Scale of 1 to 5' };

export const metrics = {
  title: 'Custom metrics',
  metric: 'Metric',
  add: 'New metric',
  addSideEffect: 'Your own side effect',
  edit: 'Edit metric',
  deleteLabel: (name: string) => `Delete ${name}`,
  log: (name: string) => `Log ${name}`,
  saved: (name: string) => `${name} logged`,
  kind: 'Kind',
  kinds,
  describe: ({ kind, unit }: CustomMetric) => joinDetails(kinds[kind], unit),
  kindNotes: {
    number: 'For anything you measure, such as your waist or hours of sleep.',
    scale1to5: 'It is listed with the side effects, and rated the same way.',
  } satisfies Record<MetricKind, string>,
  unit: 'Unit (optional)',
  value: 'Value',
  readOnlyMessage: 'Logging and editing custom metrics needs Plus. Their entries stay in History.',
  empty: {
    title: 'Track something else',
    message: 'Add a number with its unit, or a side effect of your own on a scale of 1 to 5.',
  },
  noEntries: { title: 'No entries yet', message: 'Log one, and its chart starts here.' },
};
