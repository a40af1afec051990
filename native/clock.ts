import { reloadAppAsync } from 'expo';
import { clearInitialURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { MINUTE_MS } from '@/core/calendar';
import type { Clock } from '@/services/clock';

const RELOAD_TIMEOUT_MS = 5000;

function onMinute(listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timeout = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function handleTick(): void {
    scheduleTick();
    listener();
  }
  scheduleTick();
  return () => clearTimeout(timeout);
}

/** Idle callbacks run in order, after React's pending renders. Unlike timers, they also run in the background. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}

function waitForIdle(): Promise<void> {
  return waitForPaint().then(waitForPaint);
}

export function createClock(): Clock {
  // Hermes keeps this zone in `Date` until the JavaScript runtime is recreated.
  const [{ timeZone: launchTimeZone }] = getCalendars();

  async function syncTimeZone(): Promise<void> {
    const [{ timeZone }] = getCalendars();
    if (timeZone === launchTimeZone) return;
    // Otherwise the router opens the last widget link again after the reload.
    clearInitialURL();
    await reloadAppAsync('The time zone changed');
    // The reload ends this runtime first. If it does not, queued commands must not wait forever.
    await new Promise((resolve) => setTimeout(resolve, RELOAD_TIMEOUT_MS));
    throw new Error(`the app did not reload for the change from ${launchTimeZone} to ${timeZone}`);
  }

  return { getNow: () => Date.now(), onMinute, waitForPaint, waitForIdle, syncTimeZone };
}
