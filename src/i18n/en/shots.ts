import type { Route } from '@/core/model';
import { capitalizeFirst } from '../text';
import { terms } from './terms';

const { shotNoun } = terms;

export const shots = {
  editTitle: { injection: 'Edit Shot', oral: 'Edit Dose' } satisfies Record<Route, string>,
  medication: 'Medication',
  allMedications: 'All',
  dose: 'Dose',
  saved: (route: Route, dose: string) => `${capitalizeFirst(shotNoun[route])} logged · ${dose}`,
  countsFor: (day: string) => `Counts for ${day}`,
  nextDue: (dateTime: string) => `Next due ${dateTime}`,
  attributionTitle: 'Which dose does this count for?',
  replacesSkip: 'Replaces the skip',
  extra: (route: Route) => `Extra ${shotNoun[route]}`,
  extraTag: 'Extra',
  alreadyLogged: (day: string) => `${day} is already logged`,
  extraMessage: (route: Route) =>
    `Saving adds an extra ${shotNoun[route]} to your log. Your schedule stays as it is.`,
  saveAsExtra: (route: Route) => `Save as an extra ${shotNoun[route]}`,
  newDoseTitle: (dose: string) => `Use ${dose} from now on?`,
  newDoseMessage: (scheduledDose: string) =>
    `Your schedule says ${scheduledDose}, and that is what Take on a reminder records.`,
  adoptNewDose: (dose: string) => `Use ${dose} from now on`,
  keepScheduledDose: (route: Route) => `Only this ${shotNoun[route]}`,
  skipped: 'Skipped',
  skipNoun: 'skip',
  skipTitle: 'Skipped dose',
  skipSaved: (day: string) => `${day} skipped`,
  skipNote: 'If you took this dose after all, log it for that day and it replaces the skip.',
  empty: (route: Route) => ({
    title: `No ${shotNoun[route]}s yet`,
    message: `Each ${shotNoun[route]} you log appears here, with exact totals.`,
  }),
};
