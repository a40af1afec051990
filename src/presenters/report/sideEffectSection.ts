import { sliceByDateRange } from '@/core/periods';
import { getSymptoms, summarizeSymptoms, type Symptom, type SymptomSummary } from '@/core/symptoms';
import type { Formatter } from '@/i18n/formatter';
import { strings } from '@/i18n/strings';
import { getSymptomLabel } from '../symptomLabel';
import type { ReportContext } from './context';
import { html, type Html } from './html';
import { renderEmptySection, renderTable } from './parts';

const text = strings.report;

function renderRow(
  summary: SymptomSummary,
  symptoms: readonly Symptom[],
  formatter: Formatter,
): Html {
  const entries = symptoms.filter(({ type }) => type === summary.type);
  const latest = entries.at(-1);
  return html`<tbody>
    <tr>
      <td><strong>${getSymptomLabel(summary)}</strong></td>
      <td>${summary.count}</td>
      <td>${formatter.formatNumber(summary.averageSeverity, 1)}</td>
      <td>${entries.reduce((highest, { severity }) => Math.max(highest, severity), 0)}</td>
      <td class="secondary">
        ${latest && formatter.formatInstant(latest.occurredAt, 'dateWithYear')}
      </td>
    </tr>
  </tbody>`;
}

export function renderSideEffectSection({ diary, range, formatter }: ReportContext): Html {
  const symptoms = sliceByDateRange(getSymptoms(diary), range, ({ occurredAt }) => occurredAt);
  if (symptoms.length === 0) return renderEmptySection(text.sideEffects);

  const rows = summarizeSymptoms(symptoms, diary.shots).map((summary) =>
    renderRow(summary, symptoms, formatter),
  );
  const leftRowCount = Math.ceil(rows.length / 2);
  const columns = [rows.slice(0, leftRowCount), rows.slice(leftRowCount)];
  return html`<section class="unbroken">
    <div class="spread">
      <h2>${text.sideEffects}</h2>
      <p class="secondary">${text.severityScale}</p>
    </div>
    <div class="columns">
      ${columns.map((column) => column.length > 0 && renderTable(text.sideEffectColumns, column))}
    </div>
  </section>`;
}
