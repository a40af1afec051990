import { createDevice } from '../native/device';
import { createFiles } from '../native/files';

export { DatePicker } from '../native/datePicker/DatePicker';
export const device = createDevice();
export const files = createFiles();
