import type { UnitSystem } from '@/core/model';

export const settings = {
  logSection: 'Your log',
  plusSection: 'With Plus',
  dataSection: 'Your data',
  aboutSection: 'About',
  unitsAndHeight: 'Units and height',
  units: 'Units',
  unitSystems: { metric: 'kg, cm', imperial: 'lb, ft-in' } satisfies Record<UnitSystem, string>,
  height: 'Height',
  heightFeet: 'Height, feet',
  heightInches: 'Height, inches',
  heightRange: (min: string, max: string) => `Enter a height from ${min} to ${max}.`,
  fractionalFeet: 'Enter whole feet, and the rest in inches.',
  unitsNote:
    'Your height is used only to work out BMI. Changing units changes how weights are shown, not what is stored.',
  reminders: 'Reminders',
  notifications: 'Notifications',
  notificationStates: {
    granted: 'Allowed',
    denied: 'Off in your phone’s settings',
    undetermined: 'Needed for reminders',
  },
  healthSync: 'Health sync',
  healthSyncDetail: (healthStore: string) => `Weight to and from ${healthStore}`,
  nutritionDetail: 'Calories, protein, fiber and water',
  showNames: 'Show names and doses',
  showNamesDetail: {
    ios: 'On reminders, lock screen widgets and watch faces, where others may see them',
    android: 'On reminders and widgets, where other people and other apps may see them',
  },
  export: 'Export',
  lastExported: (date: string) => `Last exported ${date}`,
  neverExported: 'No backup yet',
  import: 'Import',
  deleteAll: 'Delete all data',
  backupNote:
    'Your log is kept on this phone and out of cloud backups. An export is your only backup.',
  version: (version: string) => `Version ${version}`,
};
