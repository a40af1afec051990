export const legal = {
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Your log stays with you',
        body: 'Injection Diary has no account and no server. What you enter is stored on your phone and is never sent to us. The app contains no advertising, analytics or tracking.',
      },
      {
        heading: 'Backups and exports',
        body: 'The log is kept out of iCloud and Google backups, so an export is your only backup. An export is not encrypted, and goes only where you send it.',
      },
      {
        heading: 'Health sync',
        body: 'If you switch it on, the app reads your weight from Apple Health or Health Connect to show it in your log, and writes the weights you enter back. It reads nothing else and shares none of it. You can withdraw access in your phone’s settings.',
      },
      {
        heading: 'Reminders, widgets and the watch',
        body: 'Reminders are made on your phone. They, lock screen widgets, watch faces and Android widgets leave out medication names and doses unless you switch that on. iPhone home screen widgets and the watch app always show them.',
      },
      {
        heading: 'Purchases and crash reports',
        body: 'Your app store handles payment for Plus. The app learns only whether a subscription is active and when it ends. Crash reports are your phone’s own, and are shared only if you have allowed that in its settings.',
      },
      {
        heading: 'Deleting your data',
        body: 'Delete all data, in Settings, erases the log with its reminders, widget and watch data, and cached exports. It does not touch files you have shared, your health store or your subscription.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'A log, not medical advice',
        body: 'Injection Diary records what you enter. It does not recommend a medication, a dose or a time, and it is not a medical device. Take questions about treatment, side effects or a missed dose to your prescriber or pharmacist.',
      },
      {
        heading: 'Reminders',
        body: 'Your phone delivers the reminders, and can delay or silence them, for example when it is off or in a focus mode. Do not rely on them alone.',
      },
      {
        heading: 'Your data',
        body: 'Your log belongs to you. We hold no copy and cannot recover it, so export it from time to time.',
      },
      {
        heading: 'Plus',
        body: 'Plus is a subscription sold by your app store at the price shown before you buy. It renews unless you cancel in your store account at least 24 hours before the trial or period ends. Refunds follow the store’s rules. When Plus ends, your data stays.',
      },
      {
        heading: 'Licence',
        body: 'The app is provided as it is, under your app store’s standard licence agreement. Your statutory rights are not affected. Product names belong to their makers, and Injection Diary is independent of them.',
      },
    ],
  },
};
