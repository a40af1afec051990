export const home = {
  title: 'Your week',
  maintainingTitle: 'Maintaining',
  toGo: 'to go',
  timeLeft(minuteCount: number): string {
    const hourCount = Math.floor(minuteCount / 60);
    if (hourCount >= 24) return `${Math.floor(hourCount / 24)}d ${hourCount % 24}h`;
    return hourCount > 0 ? `${hourCount}h ${minuteCount % 60}m` : `${minuteCount}m`;
  },
  notLogged: (day: string) => `Not logged · was due ${day}`,
  addSite: 'Add site',
  syncFailures: {
    reminders: 'Some reminders could not be set',
    permission: 'Notification access could not be checked',
    widgets: 'Your widgets could not be updated',
    watchSnapshot: 'Your watch could not be updated',
    watchInbox: 'Entries from your watch are waiting to be saved',
    timeZone: 'Times may still follow your previous time zone',
  },
};
