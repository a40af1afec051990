import type { DatePicker as DatePickerComponent } from '@/services/datePicker';
import { BrowserDatePicker } from './standins/BrowserDatePicker';
import { createBrowserDevice } from './standins/device';
import { createBrowserFiles } from './standins/files';

export const DatePicker: DatePickerComponent = BrowserDatePicker;
export const device = createBrowserDevice();
export const files = createBrowserFiles();
