import { EventEmitter } from 'node:events';
import { requireNativeModule } from 'expo';
import { createAppleWatchLink } from '../watchLink';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

class FakeWatchLinkModule extends EventEmitter {
  inbox = [];

  async publishSnapshot(json, revision) {
    this.context = { snapshot: JSON.parse(json), revision };
  }

  async readInbox() {
    return [...this.inbox];
  }

  async removeFromInbox(id) {
    this.inbox = this.inbox.filter((message) => message.id !== id);
  }
}

let nativeModule;
let watchLink;

beforeEach(() => {
  nativeModule = new FakeWatchLinkModule();
  requireNativeModule.mockReturnValue(nativeModule);
  watchLink = createAppleWatchLink();
});

test('a snapshot is sent as JSON with its revision', async () => {
  const snapshot = { revision: 1_800_000_000_000, medications: [{ doseAmount: '0.25' }] };

  await watchLink.publishSnapshot(snapshot);

  expect(nativeModule.context).toEqual({ snapshot, revision: snapshot.revision });
});

test('a failed send rejects', async () => {
  nativeModule.publishSnapshot = jest.fn().mockRejectedValue(new Error('payload too large'));

  await expect(watchLink.publishSnapshot({ revision: 1 })).rejects.toThrow('payload too large');
});

test('removing one message leaves the others in the inbox', async () => {
  nativeModule.inbox = [
    { id: 'first', json: '{}' },
    { id: 'second', json: '{}' },
  ];

  await watchLink.removeFromInbox('first');

  expect(await watchLink.readInbox()).toEqual([{ id: 'second', json: '{}' }]);
});

test('an arriving action notifies the listener', () => {
  const listener = jest.fn();
  watchLink.onInboxChange(listener);

  nativeModule.emit('onInboxChange');

  expect(listener).toHaveBeenCalledTimes(1);
});
