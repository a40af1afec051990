import type { ComponentType } from 'react';
import type { Instant } from '@/core/calendar';

export interface DatePickerProps {
  readonly title: string;
  readonly mode: 'date' | 'time' | 'datetime';
  readonly value: Instant;
  readonly maximum?: Instant;
  readonly onConfirm: (value: Instant) => void;
  readonly onCancel: () => void;
}

/** Open for as long as it is mounted. It calls exactly one of its two callbacks. */
export type DatePicker = ComponentType<DatePickerProps>;
