import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createDiaryRuntime } from '@/diary/runtime';
import { registerBackgroundRefresh } from './native/backgroundRefresh';
import { DatePicker } from './native/datePicker/DatePicker';
import { createServices } from './native/services';

// Reminder buttons, widget redraws and background refresh run with no component mounted, so the
// services and the runtime register their handlers while this module loads.
const runtime = createDiaryRuntime(createServices());
registerBackgroundRefresh(runtime);

registerRootComponent(() => createElement(App, { runtime, DatePicker }));
