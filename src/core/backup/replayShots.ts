import { countDaysBetween, type LocalDate } from '../calendar';
import type { Medication, Shot } from '../model';
import { attributeShot, getAttributionChoices } from '../schedule/attribution';
import { getNextDueDate } from '../schedule/dueDates';
import { findLatestSettlingShot, isTaken } from '../shots';

type SettlingShots = Map<LocalDate | null, Shot>;

function isPresent(shot: Shot | undefined): shot is Shot {
  return shot !== undefined;
}

function addSettlingShot(settlingShots: SettlingShots, shot: Shot): void {
  if (shot.countsFor !== null && (isTaken(shot) || !settlingShots.has(shot.countsFor)))
    settlingShots.set(shot.countsFor, shot);
}

function deriveCountsFor(
  medication: Medication,
  shot: Shot,
  settlingShots: SettlingShots,
  latestShots: readonly Shot[],
): LocalDate | null {
  // Attribution reads only these records. Passing the whole history would make the replay quadratic.
  const history = getAttributionChoices(medication, latestShots, shot.takenAt)
    .map((date) => settlingShots.get(date))
    .filter(isPresent)
    .filter((settlingShot) => settlingShot.takenAt <= shot.takenAt)
    .concat(latestShots)
    .sort((left, right) => left.takenAt - right.takenAt);
  const doseDate = attributeShot(medication, history, shot.takenAt);
  const settledBy = settlingShots.get(doseDate);
  if (isTaken(shot)) return settledBy && isTaken(settledBy) ? null : doseDate;
  if (doseDate !== null && !settledBy) return doseDate;

  // A skip with no unsettled dose of its own was made ahead of the next dose.
  const nextDate = getNextDueDate(medication, latestShots);
  const daysAhead = countDaysBetween(shot.takenOn, nextDate);
  const isUpcoming = daysAhead >= 0 && daysAhead <= medication.intervalDays;
  return isUpcoming && !settlingShots.has(nextDate) ? nextDate : null;
}

/**
 * Derives `countsFor` for the shots in `unattributedIds`, as if each had been logged by hand at
 * its time. `shots` are all the shots of `medication`, oldest first.
 */
export function replayShots(
  medication: Medication,
  shots: readonly Shot[],
  unattributedIds: ReadonlySet<string>,
): Shot[] {
  const settlingShots: SettlingShots = new Map();
  for (const shot of shots) {
    if (!unattributedIds.has(shot.id)) addSettlingShot(settlingShots, shot);
  }

  let latestSettling: Shot | undefined;
  let lastTaken: Shot | undefined;
  return shots.map((input) => {
    const latestShots = [latestSettling, lastTaken].filter(isPresent);
    const shot = unattributedIds.has(input.id)
      ? { ...input, countsFor: deriveCountsFor(medication, input, settlingShots, latestShots) }
      : input;
    addSettlingShot(settlingShots, shot);
    latestSettling = findLatestSettlingShot([latestSettling, shot].filter(isPresent));
    if (isTaken(shot)) lastTaken = shot;
    return shot;
  });
}
