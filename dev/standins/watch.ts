import type { WatchAction, WatchMessage } from '@/core/watchAction';
import type { WatchLink } from '@/services/watch';
import type { PhoneStore } from './phoneState';

export interface WatchStandIn extends WatchLink {
  /** Queues an action on the watch, and transfers it if the watch is in range. */
  sendAction(action: WatchAction): void;
  setInRange(isInRange: boolean): void;
  /** Writes messages to the phone's inbox, as WatchConnectivity does on arrival. */
  deliverMessages(messages: readonly WatchMessage[]): void;
}

export function createWatchStandIn(phone: PhoneStore): WatchStandIn {
  let inboxListener: (() => void) | undefined;

  function deliverMessages(messages: readonly WatchMessage[]): void {
    if (messages.length === 0) return;
    const messagesById = new Map(
      [...phone.getState().watchInbox, ...messages].map((message) => [message.id, message]),
    );
    phone.setState({ watchInbox: [...messagesById.values()] });
    inboxListener?.();
  }

  function deliverContext(): void {
    const { isWatchInRange, watchContext, watchOutbox } = phone.getState();
    if (!isWatchInRange || watchContext === null) return;
    const { acknowledgedActionIds } = watchContext.watch;
    phone.setState({
      watchSnapshot: watchContext,
      watchOutbox: watchOutbox.filter(({ id }) => !acknowledgedActionIds.includes(id)),
    });
  }

  return {
    deliverMessages,
    async publishSnapshot(snapshot) {
      phone.setState({ watchContext: snapshot });
      deliverContext();
    },
    readInbox: async () => [...phone.getState().watchInbox],
    async removeFromInbox(id) {
      phone.setState((state) => ({
        watchInbox: state.watchInbox.filter((message) => message.id !== id),
      }));
    },
    onInboxChange(listener) {
      inboxListener = listener;
    },
    sendAction(action) {
      const message = { id: action.id, json: JSON.stringify(action) };
      phone.setState((state) => ({ watchOutbox: [...state.watchOutbox, message] }));
      if (phone.getState().isWatchInRange) deliverMessages([message]);
    },
    setInRange(isWatchInRange) {
      phone.setState({ isWatchInRange });
      deliverContext();
      if (isWatchInRange) deliverMessages(phone.getState().watchOutbox);
    },
  };
}
