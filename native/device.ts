import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales, Weekday as CalendarWeekday } from 'expo-localization';
import { Platform } from 'react-native';
import type { Weekday } from '@/core/calendar';
import type { Device, LocaleInfo } from '@/services/device';

export function getLocale(): LocaleInfo {
  const [{ languageTag, regionCode, decimalSeparator, measurementSystem }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  const usesUsUnits = measurementSystem === null ? regionCode === 'US' : measurementSystem === 'us';
  return {
    languageTag,
    regionCode,
    timeZone,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    uses24HourClock:
      uses24hourClock ??
      !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
    // expo-localization numbers the weekdays from 1, and `Weekday` from 0.
    firstWeekday: ((firstWeekday ?? CalendarWeekday.MONDAY) - CalendarWeekday.SUNDAY) as Weekday,
    unitSystem: usesUsUnits ? 'imperial' : 'metric',
  };
}

export function createDevice(): Device {
  const appVersion = Constants.expoConfig?.version;
  if (appVersion === undefined) throw new Error('the app config has no "version"');
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    appVersion,
    getLocale,
    playSaveHaptic: () => impactAsync(ImpactFeedbackStyle.Light),
  };
}
