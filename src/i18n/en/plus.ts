import type { PlusFeature } from '@/core/tiers';
import type { PlusOffer } from '@/services/billing';

export const plus = {
  title: 'Injection Diary Plus',
  teaser: 'Widgets, more medications and more',
  pitch: 'More ways to keep and see your log.',
  featurePitches: {
    multipleMedications: 'Keep more than one medication in your log.',
    widgets: 'See your countdown in widgets.',
    watch: 'Log from your wrist with the watch companion.',
    injectionSites: 'Record all eight injection sites.',
    customMedications: 'Log a custom medication that is not on the list.',
    customMetrics: 'Track custom metrics and side effects of your own.',
    pdfExport: 'Export a PDF summary for your prescriber.',
    maintenanceMode: 'Follow a weight band in Maintenance Mode.',
  } satisfies Record<PlusFeature, string>,
  benefits: {
    medications: { title: 'Multiple medications', subtitle: 'Each with its own schedule' },
    widgets: { title: 'Widgets', subtitle: 'A countdown on your home and lock screen' },
    watch: { title: 'Watch companion', subtitle: 'Log from your wrist' },
    sites: { title: 'Multiple injection sites', subtitle: 'See which you used least recently' },
    custom: { title: 'Custom medications and metrics', subtitle: 'Log what the list leaves out' },
    pdf: { title: 'PDF export', subtitle: 'A summary for your next appointment' },
    maintenance: { title: 'Maintenance Mode', subtitle: 'A band around your goal weight' },
    future: { title: 'All future Plus features' },
  },
  trialTerms: ({ price, period }: PlusOffer) =>
    `7 days free, then ${price} a ${period}. Renews until you cancel.`,
  paidTerms: ({ price, period }: PlusOffer) => `${price} a ${period}. Renews until you cancel.`,
  startTrial: 'Start 7-day free trial',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  waiting: 'Waiting for the store',
  activated: 'Plus is on',
  activeTitle: 'Plus is active',
  trialTitle: 'Plus trial',
  ends: (day: string) => `Ends ${day}`,
  ended: (day: string) => `Ended ${day}`,
  paidUntil: (day: string) => `Paid until ${day}`,
  lastCheckFailed: 'The last check with the store failed',
  manageNote:
    'Change or cancel your subscription in your app store account. If Plus ends, everything you logged stays.',
  notices: {
    unreachable: {
      title: 'The store could not be reached',
      message: 'Your plan has not changed. Check your connection and try again.',
    },
    unavailable: {
      title: 'The store is unavailable',
      message: 'Plus cannot be bought on this phone. Everything in the free version keeps working.',
    },
    refused: { title: 'The store declined the purchase', message: 'Your plan has not changed.' },
    pending: {
      title: 'Waiting for approval',
      message: 'Plus switches on as soon as the store confirms the purchase.',
    },
    trialUsed: {
      title: 'The free trial has been used',
      message: 'The store offers it once. You have not been charged.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'The store found no active Plus subscription for this account.',
    },
    restored: {
      title: 'Purchases restored',
      message: 'The store confirmed your Plus subscription.',
    },
  },
};
