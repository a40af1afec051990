import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { DATABASE_NAME } from '@/db/keys';
import type { Services } from '@/services/services';
import { createClock } from './clock';
import { createDevice } from './device';
import { createFiles } from './files';
import { logError } from './logError';
import { createPlatformServices } from './platformServices';
import { createReminders } from './reminders/reminders';

export function createServices(): Services {
  // The services' own state. The diary's database has one writer, the command queue.
  const systemStorage = createAsyncStorage(`${DATABASE_NAME}-system`);
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    clock: createClock(),
    device: createDevice(),
    reminders: createReminders(systemStorage, logError),
    files: createFiles(),
    createId: randomUUID,
    logError,
    ...createPlatformServices(systemStorage, logError),
  };
}
