import { useState, type ReactNode } from 'react';
import type { PlusFeature } from '@/core/tiers';
import { useCanUseFeature } from '@/diary/hooks';
import { Paywall } from './Paywall';

interface PlusGateProps {
  readonly feature: PlusFeature;
  /** True where the free tier covers this use of the screen. */
  readonly isExempt?: boolean;
  readonly children: ReactNode;
}

/**
 * Shows the Paywall in place of a screen, however it was opened, until a purchase. The screen
 * then stays if Plus ends, so that typed text is not lost; its command refuses instead.
 */
export function PlusGate({ feature, isExempt = false, children }: PlusGateProps) {
  const isAllowed = useCanUseFeature(feature) || isExempt;
  const [wasAllowed, setWasAllowed] = useState(isAllowed);
  if (isAllowed && !wasAllowed) setWasAllowed(true);
  return isAllowed || wasAllowed ? children : <Paywall feature={feature} />;
}
