import type { InjectionSite, LeadTime, Route, SideEffectType } from '@/core/model';

export const terms = {
  /** An oral medication's screens say "dose", not "shot". */
  shotNoun: { injection: 'shot', oral: 'dose' } satisfies Record<Route, string>,
  logShot: { injection: 'Log Shot', oral: 'Log Dose' } satisfies Record<Route, string>,
  nextShot: { injection: 'Next shot', oral: 'Next dose' } satisfies Record<Route, string>,
  lastShot: { injection: 'Last shot', oral: 'Last dose' } satisfies Record<Route, string>,
  shotDay: { injection: 'Shot day', oral: 'Dose day' } satisfies Record<Route, string>,
  routes: { injection: 'Injection', oral: 'Oral' } satisfies Record<Route, string>,
  dueToday: 'Due today',
  notLogged: 'Not logged',
  healthStore: { ios: 'Apple Health', android: 'Health Connect' },
  weeklyOn: (weekday: string) => `Weekly on ${weekday}`,
  everyDays: (dayCount: number) => (dayCount === 1 ? 'Daily' : `Every ${dayCount} days`),
  leadTimes: { h1: '1 hour before', h12: '12 hours before', dayOf: 'On the day' } satisfies Record<
    LeadTime,
    string
  >,
  sites: {
    abdomenLeft: 'Left abdomen',
    abdomenRight: 'Right abdomen',
    thighLeft: 'Left thigh',
    thighRight: 'Right thigh',
    upperArmLeft: 'Left upper arm',
    upperArmRight: 'Right upper arm',
    buttockLeft: 'Left buttock',
    buttockRight: 'Right buttock',
  } satisfies Record<InjectionSite, string>,
  sideEffects: {
    nausea: 'Nausea',
    fatigue: 'Fatigue',
    foodAversion: 'Food aversion',
    constipation: 'Constipation',
    diarrhea: 'Diarrhea',
    vomiting: 'Vomiting',
    headache: 'Headache',
    heartburn: 'Heartburn',
    bloating: 'Bloating',
    dizziness: 'Dizziness',
    injectionSiteReaction: 'Injection-site reaction',
    reducedAppetite: 'Reduced appetite',
    abdominalPain: 'Abdominal pain',
    hairThinning: 'Hair thinning',
  } satisfies Record<SideEffectType, string>,
};
