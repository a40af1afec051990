import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Device } from './device';
import type { Files } from './files';
import type { Health } from './health';
import type { Reminders } from './reminders';
import type { KeyValueStorage } from './storage';
import type { WatchLink } from './watch';
import type { Widgets } from './widgets';

/** Everything outside the JavaScript process. An entry point builds it. */
export interface Services {
  readonly storage: KeyValueStorage;
  readonly clock: Clock;
  readonly device: Device;
  readonly reminders: Reminders;
  readonly health: Health;
  readonly billing: Billing;
  readonly widgets: Widgets;
  readonly watch: WatchLink;
  readonly files: Files;
  readonly createId: () => string;
  /** Writes to the system log. Nothing leaves the phone. */
  readonly logError: (error: unknown) => void;
}
