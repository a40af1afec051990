import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';
import { clearDiary, updatePreferences } from '@/core/commands/settings';
import { darkColors, lightColors } from '@/design/tokens';
import { createDiaryRuntime } from '@/diary/runtime';
import { createMemoryStorage } from '../../../dev/standins/storage';
import { parseLocalTime } from '../../../test/builders';
import { TestApp } from '../../../test/TestApp';
import { createAndroidWidgets } from '../widgets';

jest.mock('../../device', () => ({
  getLocale: () => jest.requireActual('../../../test/builders').BRITISH_LOCALE,
}));

// TestApp expects the global of the "logic" project's environment.
globalThis.getTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

const SMALL = { widgetName: 'NextShotSmall', widgetId: 1, width: 164, height: 164 };
const MEDIUM = { widgetName: 'NextShotMedium', widgetId: 2, width: 340, height: 164 };

let app;
let medication;
let storedEntries;
let drawnTrees;

function setTime(time) {
  app.setTime(time);
  jest.spyOn(Date, 'now').mockReturnValue(app.now);
}

beforeEach(async () => {
  storedEntries = new Map();
  drawnTrees = new Map();
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  AndroidWidget.getWidgetInfo = async (name) =>
    [SMALL, MEDIUM].filter(({ widgetName }) => widgetName === name);
  AndroidWidget.drawWidgetById = (trees, _name, widgetId) => drawnTrees.set(widgetId, trees);

  app = await TestApp.launch();
  const widgets = createAndroidWidgets(createMemoryStorage(storedEntries), app.services.logError);
  app.runtime = createDiaryRuntime({ ...app.services, widgets });
  setTime('2027-01-07 12:00');
  await app.activatePlus();
  medication = await app.addMedication();
  await app.logShot(medication, { takenAt: parseLocalTime('2027-01-04 08:00') });
});
afterEach(() => jest.restoreAllMocks());

function runHeadlessTask(widget, widgetAction = 'WIDGET_UPDATE') {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  return getTask()({ ...widget, widgetAction });
}

const getTree = ({ widgetId }) => drawnTrees.get(widgetId).light;
const collectText = ({ props, children }) => [props.text, ...children.flatMap(collectText)];
const getText = (widget) => collectText(getTree(widget)).filter(Boolean).join(' | ');

test.each([
  [
    '2027-01-07 12:00',
    'Next shot | 4 days | Mon 11 Jan, 08:00 | Last: Mon 4 Jan | As of Thu 12:00',
  ],
  ['2027-01-11 06:30', 'Next shot | Today | Mon 11 Jan, 08:00 | Last: Mon 4 Jan | As of Mon 06:30'],
  [
    '2027-01-11 09:00',
    'Shot day | Due today | Mon 11 Jan, 08:00 | Last: Mon 4 Jan | As of Mon 09:00',
  ],
  [
    '2027-01-13 09:00',
    'Not logged | 2 days ago | Mon 11 Jan, 08:00 | Next: Mon 18 Jan | As of Wed 09:00',
  ],
  ['2027-03-01 09:00', 'Injection Diary | Out of date | Open the app | Tap to update'],
])('at %s the stored snapshot draws "%s"', async (time, expected) => {
  setTime(time);
  await runHeadlessTask(SMALL);
  expect(getText(SMALL)).toBe(expected);
});

test('the medium widget has the ring, both shots and the button', () => {
  expect(getText(MEDIUM)).toBe(
    '4 | days | As of Thu 12:00 | Next shot | Mon 11 Jan, 08:00 | Last: Mon 4 Jan | Log Shot',
  );
});

test('widening the small widget gives it the medium layout', async () => {
  await runHeadlessTask({ ...SMALL, width: 300 }, 'WIDGET_RESIZED');
  expect(getText(SMALL)).toBe(getText(MEDIUM));
});

test('a widget that is added before any snapshot shows "No data"', async () => {
  storedEntries.clear();
  await runHeadlessTask(SMALL, 'WIDGET_ADDED');
  expect(getText(SMALL)).toBe('Injection Diary | No data | Open the app');
});

test('a damaged snapshot is logged and shows "No data"', async () => {
  storedEntries.set('widgetSnapshot', '{"version":');
  await runHeadlessTask(SMALL);
  expect(getText(SMALL)).toContain('No data');
  expect(app.loggedErrors).toHaveLength(1);
});

describe.each([SMALL, MEDIUM])('$widgetName', (widget) => {
  test('is redrawn when a shot is logged', async () => {
    setTime('2027-01-11 08:05');
    await app.logShot(medication);
    expect(getText(widget)).toContain('Mon 18 Jan, 08:00 | Last: Mon 11 Jan');
  });

  test('opens Log Shot for its medication', () => {
    expect(getTree(widget).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: `injectiondiary:///log/shot?medicationId=${medication.id}` },
    });
  });

  test('has a TalkBack label', () => {
    expect(getTree(widget).props.accessibilityLabel).toBe(
      'Shot in 4 days. Next: Mon 11 Jan, 08:00. Last: Mon 4 Jan. As of Thu 12:00. Log Shot.',
    );
  });

  test('has a light and a dark image', () => {
    const { light, dark } = drawnTrees.get(widget.widgetId);
    expect(light.props.backgroundColor).toBe(lightColors.card);
    expect(dark.props.backgroundColor).toBe(darkColors.card);
  });

  test('holds neither name nor dose by default', () => {
    expect(JSON.stringify(drawnTrees.get(widget.widgetId))).not.toMatch(/Wegovy|0\.25 mg/);
  });

  test('shows name and dose when names are switched on', async () => {
    await app.executeCommand(updatePreferences({ showMedicationNames: true }));
    expect(getText(widget)).toMatch(/Wegovy.+0\.25 mg/);
  });

  test('links to the paywall when Plus ends', async () => {
    await app.expirePlus();
    expect(getText(widget)).toBe('Injection Diary | Widgets | come with Plus | Tap to see more');
    expect(getTree(widget).props.clickActionData.uri).toBe(
      'injectiondiary:///plus?feature=widgets',
    );
  });

  test('is cleared by "Delete all data"', async () => {
    await app.executeCommand(clearDiary());
    expect(getText(widget)).toContain('No schedule');
  });
});
