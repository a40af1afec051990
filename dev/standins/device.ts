import { DAYS_PER_WEEK, type Weekday } from '@/core/calendar';
import type { Device } from '@/services/device';
import { createDevice } from '../../native/device';

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** The real service, plus the first weekday, which expo-localization does not report in a browser. */
export function createBrowserDevice(): Device {
  const device = createDevice();
  return {
    ...device,
    getLocale() {
      const locale = device.getLocale();
      const weekInfo = (new Intl.Locale(locale.languageTag) as LocaleWithWeekInfo).getWeekInfo?.();
      return weekInfo
        ? { ...locale, firstWeekday: (weekInfo.firstDay % DAYS_PER_WEEK) as Weekday }
        : locale;
    },
  };
}
