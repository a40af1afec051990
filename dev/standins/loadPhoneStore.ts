import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { INITIAL_PHONE_STATE, type PhoneState, type PhoneStore } from './phoneState';

/** The simulated phone, kept in its own database so that it survives a reload. */
export async function loadPhoneStore(): Promise<PhoneStore> {
  const storage = createJSONStorage<PhoneState>(() => createAsyncStorage('simulated-phone'));
  const phone = createStore(
    persist(() => INITIAL_PHONE_STATE, { name: 'state', storage, skipHydration: true }),
  );
  await phone.persist.rehydrate();
  return phone;
}
