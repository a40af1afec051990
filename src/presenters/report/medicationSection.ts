import { toLocalDate } from '@/core/calendar';
import { findCatalogProduct } from '@/core/catalog';
import { sumDoses } from '@/core/dose';
import { getDoseSteps, getDoseTotals, type DoseStep } from '@/core/doseTotals';
import type { Medication, Shot } from '@/core/model';
import { getMedicationShots } from '@/core/shots';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import { joinDetails } from '@/i18n/text';
import { formatDateRange } from './dateRange';
import { html, type Html } from './html';
import { renderEmptySection } from './parts';
import { STEPS_PER_ROW } from './styles';

const { report: text, terms } = strings;

function renderTile(title: string, total: string, caption: string): Html {
  return html`<li>
    <strong>${title}</strong> <span>${total}</span> <span class="secondary">${caption}</span>
  </li>`;
}

function renderStep(step: DoseStep, formatter: Formatter): Html {
  const dose = formatter.formatDose(step.dose);
  const dates = { from: toLocalDate(step.firstTakenAt), to: toLocalDate(step.lastTakenAt) };
  return renderTile(
    dose,
    text.stepTotal(step.shotCount, formatter.formatDose(step.subtotal)),
    formatDateRange(dates, formatter),
  );
}

/** The oldest steps beyond `maxTileCount` share one tile, so the tiles still add up to the total. */
function renderSteps(steps: DoseStep[], maxTileCount: number, formatter: Formatter): Html[] {
  const mergedCount = steps.length > maxTileCount ? steps.length - maxTileCount + 1 : 0;
  const mergedSteps = steps.slice(0, mergedCount);
  const tiles = steps.slice(mergedCount).map((step) => renderStep(step, formatter));
  const lastMerged = mergedSteps.at(-1);
  if (!lastMerged) return tiles;

  const shotCount = mergedSteps.reduce((sum, step) => sum + step.shotCount, 0);
  const subtotals = mergedSteps.map((step) => step.subtotal);
  const mergedTile = renderTile(
    text.earlierSteps(mergedCount),
    text.stepTotal(shotCount, formatter.formatDose(sumDoses(subtotals, lastMerged.dose.unit))),
    text.until(formatter.formatInstant(lastMerged.lastTakenAt, 'dateWithYear')),
  );
  return [mergedTile, ...tiles];
}

function renderMedication(
  medication: Medication,
  shots: readonly Shot[],
  maxTileCount: number,
  formatter: Formatter,
): Html {
  const { total, takenCount, skippedCount } = getDoseTotals(shots, medication.dose.unit);
  const steps = getDoseSteps(shots, medication.dose.unit);
  const details = joinDetails(
    findCatalogProduct(medication.catalogId)?.ingredient,
    terms.routes[medication.route].toLowerCase(),
  );
  const status = medication.active
    ? text.currentSchedule(
        formatter.formatDose(medication.dose),
        formatter.formatSchedule(medication),
      )
    : text.archived;
  return html`<article class="medication">
    <div class="spread">
      <div>
        <h3>${medication.name} <small>${details}</small></h3>
        <p class="secondary">${status}</p>
      </div>
      <div class="figures">
        <h3><small>${text.total}</small> ${formatter.formatDose(total)}</h3>
        <p>${strings.totals.counts(takenCount, skippedCount)}</p>
      </div>
    </div>
    <ol class="steps">
      ${renderSteps(steps, maxTileCount, formatter)}
    </ol>
  </article>`;
}

/** `shots` are those of the period. */
export function renderMedicationSection(
  medications: readonly Medication[],
  shots: readonly Shot[],
  formatter: Formatter,
): Html {
  if (medications.length === 0) return renderEmptySection(text.medications);

  // Bounded, so that the summary stays on one page.
  const rowCount = medications.length > 2 ? 1 : 2;
  const articles = medications.map((medication) =>
    renderMedication(
      medication,
      getMedicationShots(shots, medication.id),
      rowCount * STEPS_PER_ROW,
      formatter,
    ),
  );
  return html`<section>
    <h2>${text.medications}</h2>
    ${articles}
  </section>`;
}
