// The page that scripts/buildWidgetPreviews.ts captures for Android's widget picker.
import { AppRegistry, View } from 'react-native';
import { toInstant } from '@/core/calendar';
import { applyChange } from '@/core/change';
import { EMPTY_DIARY } from '@/core/collections';
import { addMedication } from '@/core/commands/medications';
import { saveShot } from '@/core/commands/shots';
import { parseDose } from '@/core/dose';
import type { Diary } from '@/core/model';
import { createFormatter } from '@/i18n/formatter';
import { buildSnapshot } from '@/presenters/snapshot';
import { buildWidgetViews } from '../native/androidWidgets/views/buildWidgetViews';
import { DESIGN_SIZES } from '../native/androidWidgets/views/layout';
import { AndroidWidgetView } from './panel/AndroidWidgetView';

const now = toInstant('2027-01-07', '09:30');
const formatter = createFormatter({
  languageTag: 'en-GB',
  regionCode: 'GB',
  timeZone: null,
  decimalSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
  unitSystem: 'metric',
});

function buildSampleDiary(): Diary {
  const dose = parseDose('1', 'mg');
  if (!dose.ok) throw new Error(`the sample dose is invalid: ${dose.reason}`);
  const id = 'sample';
  const commands = [
    addMedication({
      name: 'Wegovy',
      catalogId: 'wegovy',
      route: 'injection',
      dose: dose.value,
      frequency: 'weekly',
      intervalDays: 7,
      weekday: 1,
      timeOfDay: '08:00',
      startDate: '2027-01-04',
      leadTimes: [],
    }),
    saveShot({
      medicationId: id,
      takenAt: toInstant('2027-01-04', '08:00'),
      countsFor: '2027-01-04',
      dose: dose.value,
      site: null,
      note: '',
    }),
  ];
  let diary: Diary = { ...EMPTY_DIARY, settings: { ...EMPTY_DIARY.settings, plusActive: true } };
  for (const command of commands)
    diary = applyChange(diary, command({ diary, now, createId: () => id }));
  return diary;
}

const snapshot = buildSnapshot(buildSampleDiary(), now, formatter);

function WidgetPickerPage() {
  return Object.entries(DESIGN_SIZES).map(([name, size]) => (
    <View key={name} testID={name} style={size}>
      <AndroidWidgetView
        widget={buildWidgetViews({ snapshot, now, size, formatter }).light}
        size={size}
      />
    </View>
  ));
}

AppRegistry.registerComponent('main', () => WidgetPickerPage);
AppRegistry.runApplication('main', { rootTag: document.body });
