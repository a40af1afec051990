import { parseDose } from '@/core/dose';
import { buildSnapshot } from '@/presenters/snapshot';
import { BRITISH_LOCALE, GERMAN_LOCALE } from '../../../test/builders';
import { launchWithMedication } from '../../../test/TestApp';

// The timeline holds no dose, and 40,000 timelines would take minutes.
jest.mock('@/presenters/snapshotEntries', () => ({ buildSnapshotEntries: () => [] }));

const AMOUNTS = Array.from({ length: 10_000 }, (_, index) => String((index + 1) / 100));

test.each([
  ['mg', '.', BRITISH_LOCALE],
  ['mg', ',', GERMAN_LOCALE],
  ['mcg', '.', BRITISH_LOCALE],
  ['mcg', ',', GERMAN_LOCALE],
])(
  'all 10,000 doses in %s typed with "%s" are stored, loaded, shown and put in the snapshot as typed',
  async (unit, separator, locale) => {
    const { app, medication } = await launchWithMedication({}, { locale });
    await app.activatePlus();
    const template = await app.logShot(medication);
    const typedTexts = AMOUNTS.map((amount) => amount.replace('.', separator));
    const added = typedTexts.map((text, index) => ({
      ...template,
      id: text,
      takenAt: index,
      dose: parseDose(text, unit).value,
    }));
    await app.executeCommand(() => ({ shots: { added, removed: [template] } }));
    await app.restart();

    const { diary, formatter, now } = app.state;
    const expectedTexts = typedTexts.map((text) => `${text} ${unit}`);
    expect(diary.shots.map(({ dose }) => formatter.formatDose(dose))).toEqual(expectedTexts);

    const published = diary.shots.flatMap(
      ({ dose }) =>
        buildSnapshot(
          { ...diary, shots: [], medications: [{ ...medication, dose }] },
          now,
          formatter,
        ).medications,
    );
    expect(published.map(({ doseText }) => doseText)).toEqual(expectedTexts);
    expect(published.map(({ doseAmount }) => doseAmount)).toEqual(AMOUNTS);
  },
);
