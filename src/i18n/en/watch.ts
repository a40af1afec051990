const rejectionReasons: Partial<Record<string, string>> = {
  recordNotFound: 'Its medication has been deleted.',
  doseAlreadyTaken: 'That dose is already in your log with a different amount.',
  plusRequired: 'Plus had ended by then.',
};

export const watch = {
  title: 'Apple Watch',
  install: {
    title: 'Install it',
    subtitle: 'Open the Watch app on your iPhone and find Injection Diary under Available Apps.',
  },
  log: {
    title: 'Log from your wrist',
    subtitle: 'A shot with its site, your weight with the crown, or a side effect.',
  },
  complication: {
    title: 'See the countdown',
    subtitle:
      'Add the complication to a watch face. On shot day, your watch can show a card in the Smart Stack.',
  },
  reminders: { title: 'Answer reminders', subtitle: 'Take, Snooze and Skip work in one tap.' },
  rangeNote:
    'Away from your iPhone, entries wait on the watch. They are added with their original time once it is back in range.',
  rejectedTitle: 'A watch entry was not added',
  rejectionReason: (code: string) => rejectionReasons[code] ?? 'One of its values is not valid.',
  unreadable:
    'The entry could not be read. Update Injection Diary on both devices and log it again.',
};
