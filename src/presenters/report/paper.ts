import type { PrintableDocument } from '@/services/files';

export type PaperSize = PrintableDocument['paperSize'];

export const MARGIN_POINTS = 36;

const PAGE_HEIGHT_POINTS: Record<PaperSize, number> = { a4: 842, letter: 792 };
/** Leaves room for a web view that prints slightly larger than Chromium. */
const USED_HEIGHT_RATIO = 0.92;
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
}

export function getContentHeightPoints(paperSize: PaperSize): number {
  return (PAGE_HEIGHT_POINTS[paperSize] - 2 * MARGIN_POINTS) * USED_HEIGHT_RATIO;
}
