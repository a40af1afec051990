import { strings } from '@/i18n/strings';
import { html, type Html } from './html';

export function renderEmptySection(title: string): Html {
  return html`<section>
    <h2>${title}</h2>
    <p class="secondary">${strings.report.nothingLogged}</p>
  </section>`;
}

/** Each of `bodies` is a `tbody`, which a page break never splits. */
export function renderTable(headings: readonly string[], bodies: readonly Html[]): Html {
  return html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    ${bodies}
  </table>`;
}
