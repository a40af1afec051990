import { CHART_FONT_SIZE } from '@/core/chart/timeChart';
import type { ReportTheme } from './context';
import type { Html } from './html';
import { getContentHeightPoints, MARGIN_POINTS, type PaperSize } from './paper';

export const LINE_HEIGHT_POINTS = 12;
export const ROW_PADDING_POINTS = 2.25;
export const STEPS_PER_ROW = 5;

/** Uses system fonts, because the print view cannot load the app's font files. */
export function renderStyles({ colors }: ReportTheme, paperSize: PaperSize): Html {
  const rules = `
@page { size: ${paperSize}; margin: ${MARGIN_POINTS}pt }
* { margin: 0; padding: 0; box-sizing: border-box }
body { font: 9pt/${LINE_HEIGHT_POINTS}pt -apple-system, Roboto, Helvetica, Arial, sans-serif;
  color: ${colors.text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact }
.page { display: flex; flex-direction: column; min-height: ${getContentHeightPoints(paperSize)}pt }
.page + .page { break-before: page }
.spacer { flex: 1 0 9pt; max-height: 22pt }
.medication, .unbroken, tbody, footer { break-inside: avoid }
h1 { font-size: 19pt; line-height: 23pt; letter-spacing: -0.3pt }
h2 { font-size: 11pt; line-height: 18pt; color: ${colors.accent} }
h3 { font-size: 11pt; line-height: 14pt }
small { font-size: 9pt; font-weight: 400 }
small, .secondary, .note, .legend, th, footer { color: ${colors.secondaryText} }
header { padding-bottom: 7pt; border-bottom: 1.5pt solid ${colors.accent} }
footer { margin-top: auto; padding-top: 8pt }
footer, .legend { font-size: 7.5pt; line-height: 10pt }
.period { font-size: 11pt; line-height: 15pt }
.spread { display: flex; justify-content: space-between; align-items: center; gap: 16pt }
.figures { flex: none; text-align: right }
.brand { display: flex; align-items: center; gap: 8pt }
.mark { width: 30pt; height: 30pt; fill: none; stroke: ${colors.accent} }
svg { display: block; stroke-linecap: round; stroke-linejoin: round }

.medication + .medication { margin-top: 8pt }
.steps { display: grid; grid-template-columns: repeat(${STEPS_PER_ROW}, 1fr); column-gap: 3pt }
.steps li { display: flex; flex-direction: column; margin-top: 3pt; padding: 3pt 5pt;
  border-radius: 5pt; background: ${colors.page} }
.steps li:last-child { background: ${colors.accentTint} }
.steps strong { font-size: 10pt }
.steps .secondary { font-size: 7pt; line-height: 10pt }

.chart { width: 100%; margin-top: 2pt; font-size: ${CHART_FONT_SIZE}px; fill: ${colors.secondaryText} }
.band { fill: ${colors.page}; stroke: white }
.band:nth-last-of-type(odd) { fill: ${colors.accentTint} }
.band-label { fill: ${colors.accent}; font-weight: 600 }
.legend { text-align: center }
.grid { stroke: ${colors.secondaryText}; stroke-opacity: 0.2 }
.line { fill: none; stroke: ${colors.accent}; stroke-width: 2 }
.marker { fill: ${colors.accent}; stroke: white }

table { width: 100%; table-layout: fixed; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: ${ROW_PADDING_POINTS}pt 0; text-align: left; vertical-align: top }
th { font-size: 7.5pt; font-weight: 600 }
thead, tbody { border-bottom: 0.75pt solid ${colors.line} }
.columns { display: grid; grid-template-columns: 1fr 1fr; align-items: start; column-gap: 22pt }
.columns th, .columns td { padding: 1pt 0 }
.columns th:first-child { width: 38% }
.columns th:last-child { width: 27% }
.columns tr > :not(:first-child) { text-align: right }
.shots th:nth-child(1) { width: 19% }
.shots th:nth-child(2) { width: 10% }
.shots th:nth-child(3) { width: 23% }
.shots th:nth-child(4) { width: 12% }
.shots th:nth-child(5) { width: 16% }
.dose { font-weight: 700 }
.skipped { color: ${colors.notice}; font-weight: 600 }
.note { padding-top: 0; white-space: pre-line }`;
  return { markup: `<style>${rules}</style>` };
}
