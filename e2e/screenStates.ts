const openPath = (path) => (app) => app.open(path);

const PATHS = [
  '/',
  '/history',
  '/history?tab=weight',
  '/history?tab=sideEffects',
  '/history?tab=nutrition',
  '/history?tab=metrics',
  '/log',
  '/medications',
  '/settings',
  '/log/shot',
  '/log/weight',
  '/log/side-effect',
  '/log/nutrition',
  '/medication/new',
  '/metrics',
  '/metrics/edit',
  '/settings/units',
  '/settings/reminders',
  '/settings/widgets',
  '/settings/watch',
  '/settings/maintenance',
  '/settings/export',
  '/settings/import',
  '/settings/delete',
  '/plus',
  '/privacy',
  '/terms',
];

/**
 * Sequences that together visit every screen and its main states. A step continues from the one
 * before it, and receives the name to give the sample medication.
 */
export const SCREEN_SEQUENCES = {
  'first launch': {
    welcome: openPath('/'),
    setup: (app) => app.getButton('Accept').click(),
    imperialSetup: (app) => app.getRadio('lb, ft-in').click(),
    catalog: (app) => app.getButton('Continue').click(),
    medicationForm: (app) => app.getRow('Wegovy').click(),
    doseError: (app) => app.getButton('Save').click(),
    emptyHome: openPath('/'),
    emptyWeights: openPath('/history?tab=weight'),
    paywall: openPath('/plus?feature=widgets'),
  },
  'two years of entries': {
    sample: (app, medicationName) => app.openWithSample('twoYears', { medicationName }),
    ...Object.fromEntries(PATHS.map((path) => [path, openPath(path)])),
  },
  'editing a medication and its shots': {
    async home(app, medicationName) {
      await app.openWithSample('twoYears', { medicationName });
    },
    logShot: (app) => app.getButton('Log Shot').click(),
    attributionDialog: (app) => app.getText('Change').click(),
    async customRange(app) {
      await app.open('/history');
      await app.getButton('All time').click();
      await app.getRadio('Choose dates').click();
    },
    async medication(app, medicationName) {
      await app.open('/medications');
      await app.getRow(medicationName).click();
    },
    deleteDialog: (app) => app.getRow('Delete medication').click(),
    async editMedication(app) {
      await app.answerDialog('Cancel');
      await app.getRow('Edit medication').click();
    },
  },
  'warnings and the end of Plus': {
    async maintaining(app, medicationName) {
      await app.openWithSample('twoYears', { medicationName });
      await app.open('/settings/maintenance');
      await app.getField('Goal weight').fill('72');
      await app.saveForm();
    },
    due: (app) => app.setClock('2027-01-11T09:00'),
    async notLogged(app) {
      await app.setPhoneState({ deniesNotifications: true });
      await app.setClock('2027-01-13T09:00');
      await app.open();
    },
    bandChart: openPath('/history?tab=weight'),
    async readOnly(app) {
      await app.expirePlus();
      await app.open();
    },
    readOnlyMetrics: openPath('/metrics'),
    async recovery(app) {
      app.allowConsoleError(/storage read/);
      await app.setPhoneState({ failsReads: true });
      await app.open();
    },
    async damagedLog(app) {
      app.allowConsoleError(/stored key "manifest"/);
      await app.setPhoneState({ failsReads: false });
      await app.overwriteStorage({ manifest: '' });
      await app.open();
    },
    salvageDialog: (app) => app.getButton('Recover entries').click(),
  },
};
