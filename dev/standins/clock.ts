import { MINUTE_MS, type Instant } from '@/core/calendar';
import type { Clock } from '@/services/clock';
import type { PhoneStore } from './phoneState';

const POLL_INTERVAL_MS = 1000;
const IDLE_DELAY_MS = 100;

export type ClockStandIn = Clock & { setNow(instant: Instant): void };

/** A browser draws on the JavaScript thread, so this waits for the next frame to end. Jest draws nothing. */
async function waitForIdle(): Promise<void> {
  if (!('requestAnimationFrame' in globalThis)) return;
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => setTimeout(resolve, IDLE_DELAY_MS));
}

/** A clock at an adjustable offset from `getSystemTime`. */
export function createClockStandIn(phone: PhoneStore, getSystemTime: () => Instant): ClockStandIn {
  const getNow = () => getSystemTime() + phone.getState().clockOffsetMs;
  const getMinute = () => Math.floor(getNow() / MINUTE_MS);
  return {
    getNow,
    setNow: (instant) => phone.setState({ clockOffsetMs: instant - getSystemTime() }),
    waitForIdle,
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
