import type { Instant } from '@/core/calendar';
import type { KeyValueStorage } from '@/services/storage';
import type { Widgets } from '@/services/widgets';
import { createBillingStandIn } from './billing';
import { createClockStandIn } from './clock';
import { createHealthStandIn } from './health';
import type { PhoneStore } from './phoneState';
import { createRemindersStandIn } from './reminders';
import { addStorageFaults } from './storage';
import { createWatchStandIn } from './watch';

export type StandIns = ReturnType<typeof createStandIns>;

/** The stand-ins that need no browser, so that the dev entry and Jest share them. */
export function createStandIns(
  phone: PhoneStore,
  storage: KeyValueStorage,
  getSystemTime: () => Instant,
) {
  const clock = createClockStandIn(phone, getSystemTime);
  const widgets: Widgets = {
    publishSnapshot: async (widgetSnapshot) => phone.setState({ widgetSnapshot }),
  };
  return {
    clock,
    widgets,
    storage: addStorageFaults(storage, phone),
    reminders: createRemindersStandIn(phone, clock),
    billing: createBillingStandIn(phone, clock),
    health: createHealthStandIn(phone),
    watch: createWatchStandIn(phone),
  };
}
