import type { Instant } from './calendar';
import type { DoseUnit } from './dose';
import type { InjectionSite, Route } from './model';
import type { DosePhase } from './schedule/status';
import type { WeightUnit } from './weight';

// targets/_shared mirrors these types in Swift, and a test fails if the fields differ.

export const SNAPSHOT_VERSION = 1;
export const SNAPSHOT_HORIZON_DAYS = 36;

/** What one medication displays from `startsAt` until the next entry. No text names the medication. */
export interface SnapshotEntry {
  readonly startsAt: Instant;
  readonly phase: DosePhase;
  /** Sorts medications, and is the end of the live timer in the `shotDay` phase. */
  readonly dueAt: Instant;
  /** Ring fill, from 0 to 1. */
  readonly progress: number;
  /** "Next shot", "Shot day", "Not logged". */
  readonly title: string;
  /** "4 days", "Today", "Due today", "2 days ago". */
  readonly headline: string;
  /** "Mon 08:00", "Today 08:00", "Since 08:00", "Was due Mon 11 Jan". */
  readonly detail: string;
  /** "Last: Mon 4 Jan", or "Next: Mon 18 Jan" in the `notLogged` phase. */
  readonly footer: string;
  /** Inside the ring: "4" above "days". */
  readonly ringValue: string;
  readonly ringUnit: string;
  /** "Next: Mon 11 Jan, 08:00". Absolute, so it stays true if a redraw is late. */
  readonly dueLine: string;
  /** "Mon 11 Jan, 08:00". */
  readonly dueDateTime: string;
  /** "Shot in 4 days". */
  readonly summary: string;
  readonly accessibilityLabel: string;
}

export interface SnapshotMedication {
  readonly id: string;
  readonly name: string;
  readonly route: Route;
  /** Localized, with its unit: "0,25 mg". */
  readonly doseText: string;
  /** With a decimal point. The watch sends it back unchanged. */
  readonly doseAmount: string;
  readonly doseUnit: DoseUnit;
  /** "Last: Mon 4 Jan". */
  readonly lastLine: string;
  /** "Last: Mon 4 Jan · Left thigh". */
  readonly lastLineWithSite: string;
  /** "Shot day" or "Dose day", the title of the Smart Stack card. */
  readonly shotDayTitle: string;
  /** "Log Shot" or "Log Dose". */
  readonly logLabel: string;
  readonly logUrl: string;
  /** In ascending order of `startsAt`. */
  readonly entries: readonly SnapshotEntry[];
}

export type SnapshotNoticeKind = 'noMedication' | 'withoutPlus' | 'expired';

/** Replaces every countdown from `startsAt` on. */
export interface SnapshotNotice {
  readonly startsAt: Instant;
  readonly kind: SnapshotNoticeKind;
  readonly headline: string;
  readonly detail: string;
  readonly footer: string;
  /** One line, for the lock screen and complications. */
  readonly summary: string;
  /** A full sentence, for the watch app. */
  readonly watchMessage: string;
  readonly url: string;
}

export interface SnapshotOption {
  readonly key: string;
  readonly label: string;
}

/** What the watch app's forms need. */
export interface SnapshotWatchData {
  readonly sites: readonly SnapshotOption[];
  readonly suggestedSite: InjectionSite;
  readonly sideEffectTypes: readonly SnapshotOption[];
  readonly weightUnit: WeightUnit;
  /** The last weight, or a default. Weights are integer tenths of `weightUnit`. */
  readonly initialWeightTenths: number;
  readonly minWeightTenths: number;
  readonly maxWeightTenths: number;
  readonly decimalSeparator: string;
  /** The latest actions that the phone has stored, applied or rejected. */
  readonly acknowledgedActionIds: readonly string[];
  readonly rejectedActionCount: number;
}

export interface Snapshot {
  readonly version: number;
  /** The time of creation, raised if needed to exceed the previous one. An older snapshot never replaces a newer one. */
  readonly revision: number;
  /** Whether lock-screen widgets, complications and Android widgets may show name and dose. */
  readonly showsNames: boolean;
  readonly medications: readonly SnapshotMedication[];
  /** In ascending order of `startsAt`. */
  readonly notices: readonly SnapshotNotice[];
  readonly watch: SnapshotWatchData;
}

export interface Countdown {
  readonly medication: SnapshotMedication;
  readonly entry: SnapshotEntry;
}

export type SnapshotDisplay =
  | { readonly kind: 'noData' }
  | { readonly kind: 'notice'; readonly notice: SnapshotNotice }
  | { readonly kind: 'countdowns'; readonly countdowns: readonly [Countdown, ...Countdown[]] };

/** What a widget displays at `instant`, soonest dose first. */
export function selectDisplay(snapshot: Snapshot | null, instant: Instant): SnapshotDisplay {
  if (snapshot?.version !== SNAPSHOT_VERSION) return { kind: 'noData' };
  const notice = snapshot.notices.findLast(({ startsAt }) => startsAt <= instant);
  if (notice) return { kind: 'notice', notice };

  const [first, ...rest] = snapshot.medications
    .flatMap((medication) => {
      const entry =
        medication.entries.findLast(({ startsAt }) => startsAt <= instant) ?? medication.entries[0];
      return entry ? [{ medication, entry }] : [];
    })
    .sort((left, right) => left.entry.dueAt - right.entry.dueAt);
  return first ? { kind: 'countdowns', countdowns: [first, ...rest] } : { kind: 'noData' };
}
