import { useState } from 'react';
import { applyPlusStatus, type PlusStatus } from '@/core/commands/plus';
import { useRuntime } from '@/diary/hooks';
import { strings } from '@/i18n/strings';
import type { PurchaseOutcome } from '@/services/billing';
import { useActions } from '../shared/useActions';

export type StoreNotice = keyof typeof strings.plus.notices;

/** Purchases and restores. Only a status that the store confirms as active changes the tier. */
export function useStoreRequests() {
  const { billing, logError } = useRuntime().services;
  const { runCommand } = useActions();
  const [isBusy, setBusy] = useState(false);
  const [notice, setNotice] = useState<StoreNotice | null>(null);

  async function sendRequest(request: () => Promise<StoreNotice | null>): Promise<void> {
    setBusy(true);
    setNotice(null);
    const result = await request().catch((error: unknown) => {
      logError(error);
      return 'unreachable' as const;
    });
    setNotice(result);
    setBusy(false);
  }

  async function activatePlus(status: PlusStatus): Promise<null> {
    await runCommand({ command: applyPlusStatus(status), confirmation: strings.plus.activated });
    return null;
  }

  async function applyOutcome(outcome: PurchaseOutcome): Promise<StoreNotice | null> {
    if (outcome.kind === 'purchased') return activatePlus(outcome.status);
    return outcome.kind === 'cancelled' ? null : outcome.kind;
  }

  async function applyRestoredStatus(status: PlusStatus): Promise<StoreNotice> {
    if (!status.isActive) return 'nothingToRestore';
    await activatePlus(status);
    return 'restored';
  }

  return {
    isBusy,
    notice,
    startTrial: () => sendRequest(() => billing.startTrial().then(applyOutcome)),
    purchasePlus: () => sendRequest(() => billing.purchase().then(applyOutcome)),
    restorePurchases: () => sendRequest(() => billing.restore().then(applyRestoredStatus)),
  };
}
