import { addCalendarDays, getWeekday, MINUTE_MS, toInstant, toLocalDate } from '@/core/calendar';
import type { CommandContext } from '@/core/commands/command';
import { parseDose, type Dose } from '@/core/dose';
import { INJECTION_SITES, type Medication, type Shot } from '@/core/model';
import type { Random } from './random';
import type { SampleSpec } from './sampleLogs';

const MONDAY = 1;

type DoseSpec = Pick<SampleSpec, 'shotCount' | 'intervalDays' | 'doses' | 'skipInterval'> &
  Pick<Medication, 'name' | 'catalogId' | 'route' | 'timeOfDay'>;

function createDose(text = ''): Dose {
  const dose = parseDose(text, 'mg');
  if (!dose.ok) throw new Error(`sample dose "${text}" is invalid: ${dose.reason}`);
  return dose.value;
}

/** A medication, weekly on Monday or daily, with every dose before today settled. */
export function generateDoses(
  spec: DoseSpec,
  { now, createId }: CommandContext,
  random: Random,
): { medication: Medication; shots: Shot[] } {
  const { name, catalogId, route, timeOfDay, shotCount, intervalDays, doses, skipInterval } = spec;
  const today = toLocalDate(now);
  const nextDate = addCalendarDays(today, (MONDAY - getWeekday(today) + 7) % intervalDays);
  const startDate = addCalendarDays(nextDate, -shotCount * intervalDays);
  const medication: Medication = {
    id: createId(),
    name,
    catalogId,
    route,
    timeOfDay,
    intervalDays,
    dose: createDose(doses.at(-1)),
    frequency: intervalDays === 1 ? 'daily' : 'weekly',
    weekday: intervalDays === 1 ? null : MONDAY,
    startDate: shotCount === 0 ? today : startDate,
    leadTimes: ['h1', 'h12'],
    active: true,
    firstDueDate: startDate,
    rescheduledAt: null,
    createdAt: Math.min(now, toInstant(startDate, '07:00')),
  };

  const shots = Array.from({ length: shotCount }, (_, index): Shot => {
    const date = addCalendarDays(startDate, index * intervalDays);
    const isSkipped = skipInterval > 0 && (index + 1) % skipInterval === 0;
    return {
      id: createId(),
      medicationId: medication.id,
      takenAt: toInstant(date, timeOfDay) + random.getInteger(-15, 40) * MINUTE_MS,
      takenOn: date,
      countsFor: date,
      dose: createDose(doses[Math.floor(((index + 0.5) / shotCount) * doses.length)]),
      status: isSkipped ? 'skipped' : 'taken',
      site:
        isSkipped || route === 'oral'
          ? null
          : (INJECTION_SITES[index % INJECTION_SITES.length] ?? null),
      note: '',
      source: 'phone',
    };
  });
  return { medication, shots };
}
