import { MARK_PATHS } from '@/design/markPaths';
import { lightColors } from '@/design/tokens';
import { buildReport } from '../report/buildReport';

export const JANUARY = { from: '2027-01-01', to: '2027-01-27' };
export const THEME = { colors: lightColors, markPaths: MARK_PATHS };

export function buildAppReport(app, range = JANUARY) {
  return buildReport({ ...app.state, range, theme: THEME });
}

export function getPageTexts({ html }) {
  const [, ...pages] = html.split('<div class="page">');
  return pages.map((page) => page.replace(/(<[^>]*>|\s)+/g, ' '));
}
