import { MINUTE_MS, type Instant } from '@/core/calendar';
import type { Clock } from '@/services/clock';
import type { PhoneStore } from './phoneState';

const POLL_INTERVAL_MS = 1000;

export type ClockStandIn = Clock & { setNow(instant: Instant): void };

/** A clock at an adjustable offset from `getSystemTime`. */
export function createClockStandIn(phone: PhoneStore, getSystemTime: () => Instant): ClockStandIn {
  const getNow = () => getSystemTime() + phone.getState().clockOffsetMs;
  const getMinute = () => Math.floor(getNow() / MINUTE_MS);
  return {
    getNow,
    setNow: (instant) => phone.setState({ clockOffsetMs: instant - getSystemTime() }),
    waitForPaint: () => Promise.resolve(),
    waitForIdle: () => Promise.resolve(),
    syncTimeZone: () => Promise.resolve(),
    onMinute(listener) {
      let lastMinute = getMinute();
      function checkMinute() {
        if (getMinute() === lastMinute) return;
        lastMinute = getMinute();
        listener();
      }
      const interval = setInterval(checkMinute, POLL_INTERVAL_MS);
      const unsubscribe = phone.subscribe(checkMinute);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
  };
}
