export const onboarding = {
  tagline: 'Your shots, weight and side effects, kept on your phone.',
  privacyPoint: { title: 'Private', subtitle: 'No account and no tracking' },
  remindersPoint: { title: 'On your schedule', subtitle: 'Reminders you can answer in one tap' },
  exportPoint: { title: 'Yours to take', subtitle: 'Export everything at any time' },
  accept: 'Accept',
  setupTitle: 'Set up',
  setupSubtitle: 'All of this is optional, and you can change it later in Settings.',
  continue: 'Continue',
  restore: 'Restore a backup',
};
