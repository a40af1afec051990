import { NativeModules } from 'react-native';

interface PermissionOptions {
  readonly permissions: { readonly read: readonly 'Weight'[]; readonly write: readonly 'Weight'[] };
}

/** `unit` is required because the default is pounds. `startDate` needs its milliseconds. */
interface WeightOptions {
  readonly unit: 'kg';
  readonly startDate: string;
}

interface WeightSample {
  readonly id: string;
  /** The bundle id of the app that wrote the sample. */
  readonly sourceId: string;
  readonly value: number;
  readonly startDate: string;
}

type Callback<Result> = (error: { message: string } | null, result: Result) => void;

interface HealthKitModule {
  isAvailable(callback: Callback<boolean>): void;
  initHealthKit(options: PermissionOptions, callback: Callback<unknown>): void;
  getAuthStatus(
    options: PermissionOptions,
    callback: Callback<{ permissions: { write: number[] } }>,
  ): void;
  getWeightSamples(options: WeightOptions, callback: Callback<WeightSample[]>): void;
  saveWeight(options: WeightOptions & { value: number }, callback: Callback<unknown>): void;
}

/** The values of HKAuthorizationStatus. */
export const SHARING_DENIED = 1;
export const SHARING_AUTHORIZED = 2;

const WEIGHT_PERMISSIONS: PermissionOptions = {
  permissions: { read: ['Weight'], write: ['Weight'] },
};

/**
 * Bypasses react-native-health's entry file. It copies the native module's own properties, and
 * under the New Architecture the methods are on the prototype.
 */
function callModule<Result>(
  invoke: (healthKit: HealthKitModule, callback: Callback<Result>) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    invoke(NativeModules.AppleHealthKit, (error, result) =>
      error ? reject(new Error(`HealthKit: ${error.message}`, { cause: error })) : resolve(result),
    ),
  );
}

export function isHealthKitAvailable(): Promise<boolean> {
  return callModule((healthKit, callback) => healthKit.isAvailable(callback));
}

/** Resolves when the prompt closes, whatever the user chose. */
export async function requestAuthorization(): Promise<void> {
  await callModule((healthKit, callback) => healthKit.initHealthKit(WEIGHT_PERMISSIONS, callback));
}

export async function getWriteStatus(): Promise<number | undefined> {
  const { permissions } = await callModule<{ permissions: { write: number[] } }>(
    (healthKit, callback) => healthKit.getAuthStatus(WEIGHT_PERMISSIONS, callback),
  );
  return permissions.write[0];
}

export function getWeightSamples(options: WeightOptions): Promise<WeightSample[]> {
  return callModule((healthKit, callback) => healthKit.getWeightSamples(options, callback));
}

export async function saveWeight(options: WeightOptions & { value: number }): Promise<void> {
  await callModule((healthKit, callback) => healthKit.saveWeight(options, callback));
}
