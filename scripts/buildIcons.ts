import sharp from 'sharp';
import { MARK_PATHS } from '../src/design/markPaths';
import { lightColors } from '../src/design/tokens';

interface IconSpec {
  readonly fileName: string;
  readonly size: number;
  /** The mark's width as a fraction of `size`. */
  readonly markScale: number;
  readonly isOpaque?: boolean;
}

const ICONS: readonly IconSpec[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.66, isOpaque: true },
  { fileName: 'adaptive-icon-foreground.png', size: 1024, markScale: 0.46 },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, markScale: 0.46 },
  { fileName: 'splash-icon.png', size: 1024, markScale: 1 },
  { fileName: 'notification-icon.png', size: 96, markScale: 0.92 },
];

async function writeIcon({ fileName, size, markScale, isOpaque }: IconSpec): Promise<void> {
  const boxSize = 100 / markScale;
  const boxOrigin = (100 - boxSize) / 2;
  const paths = MARK_PATHS.map(
    ({ d, strokeWidth, opacity }) =>
      `<path d="${d}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${boxOrigin} ${boxOrigin} ${boxSize} ${boxSize}" fill="none" stroke="${lightColors.onHeader}"
    stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(isOpaque ? { background: lightColors.header } : false)
    .toFile(`assets/${fileName}`);
}

void Promise.all(ICONS.map(writeIcon));
