import { TestApp } from '../TestApp';

const INTERCEPTED_METHODS = {
  storage: ['getAllKeys', 'getMany', 'setMany'],
  reminders: ['rebuildAll', 'display'],
  widgets: ['publishSnapshot'],
  watch: ['publishSnapshot', 'readInbox', 'removeFromInbox'],
  health: ['readWeights', 'writeWeight'],
  billing: ['getStatus'],
};

export const SERVICE_CALLS = Object.entries(INTERCEPTED_METHODS).flatMap(([service, methods]) =>
  methods.map((method) => `${service}.${method}`),
);
export const FAULT_KINDS = ['reject', 'killBefore', 'killAfter'];

/** A `TestApp` in which one service call can fail, or can be the point where the process dies. */
export class FaultyApp extends TestApp {
  fault = null;
  hasFaulted = false;
  commitCount = 0;
  /** The id of the next new record, which lets the model name a record whose save never returned. */
  nextId = '';

  createServices() {
    const services = { ...super.createServices(), createId: () => this.nextId };
    const processState = { isKilled: false };
    for (const name of SERVICE_CALLS) {
      const [service, method] = name.split('.');
      const callService = services[service][method];
      services[service][method] = (...args) =>
        this.interceptCall(processState, name, () => callService(...args));
    }
    return services;
  }

  /** In a killed process, no call has an effect or returns. */
  async interceptCall(processState, name, callService) {
    const kind = processState.isKilled ? 'killBefore' : this.consumeFault(name);
    if (kind === null) return this.countCommit(name, callService);
    if (kind === 'reject') throw new Error(`injected failure of ${name}`);
    processState.isKilled = true;
    if (kind === 'killAfter') await this.countCommit(name, callService);
    return new Promise(() => {});
  }

  countCommit(name, callService) {
    if (name === 'storage.setMany') this.commitCount++;
    return callService();
  }

  consumeFault(name) {
    if (this.fault?.call !== name || this.fault.skipCount-- !== 0) return null;
    this.hasFaulted = true;
    return this.fault.kind;
  }

  /** Runs `operation` and its background work. Has neither `value` nor `error` after an early kill. */
  async runWithFault(fault, operation) {
    Object.assign(this, { fault, hasFaulted: false, commitCount: 0, loggedErrors: [] });
    const outcome = {};
    operation().then(
      (value) => Object.assign(outcome, { isResolved: true, value }),
      (error) => Object.assign(outcome, { error }),
    );
    await this.waitUntilIdle();
    this.fault = null;
    return { ...outcome, hasFaulted: this.hasFaulted, hasCommitted: this.commitCount > 0 };
  }
}
