import { Platform } from 'react-native';
import type { DatePicker as DatePickerComponent } from '@/services/datePicker';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

export const DatePicker: DatePickerComponent =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
