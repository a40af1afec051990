import { useEffect, useState } from 'react';
import { useRuntime } from '@/diary/hooks';
import type { PlusOffer } from '@/services/billing';

type OfferState = PlusOffer | 'loading' | 'unavailable' | 'unreachable';

export function useOffer(): { offer: OfferState; reloadOffer: () => void } {
  const { billing, logError } = useRuntime().services;
  const [offer, setOffer] = useState<OfferState>('loading');
  const isLoading = offer === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getOffer().then(
      (storeOffer) => setOffer(storeOffer ?? 'unavailable'),
      (error: unknown) => {
        logError(error);
        setOffer('unreachable');
      },
    );
  }, [isLoading, billing, logError]);

  return { offer, reloadOffer: () => setOffer('loading') };
}
