/** Each tier, as the calls on the billing stand-in that lead to it from a new installation. */
export const TIER_CASES = [
  { tier: 'free', billingCalls: [], hasPlus: false },
  { tier: 'trial', billingCalls: ['startTrial'], hasPlus: true },
  { tier: 'paid', billingCalls: ['purchase'], hasPlus: true },
  { tier: 'expired', billingCalls: ['purchase', 'expireSubscription'], hasPlus: false },
  {
    tier: 'renewed',
    billingCalls: ['purchase', 'expireSubscription', 'renewSubscription'],
    hasPlus: true,
  },
];
