// Draws the real Android widget views into assets/widgets/, for the system's widget picker.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { ANDROID_WIDGETS, WIDGET_FONTS } from '../native/androidWidgets/definitions';
import { getLaunchOptions } from './chromium';

const BUNDLE_PATH = 'dist/widgetPickerPage.js';

function bundlePage(): void {
  execSync(
    `npx expo export:embed --platform web --dev false --entry-file dev/widgetPickerPage.tsx --bundle-output ${BUNDLE_PATH}`,
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}

function buildFontFaces(): string {
  return WIDGET_FONTS.map(
    ({ family, path }) =>
      `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${readFileSync(path, 'base64')}); }`,
  ).join('');
}

async function writePreviews(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ deviceScaleFactor: 3 });
    page.on('pageerror', console.error);
    await page.addStyleTag({ content: buildFontFaces() });
    await page.addScriptTag({ path: BUNDLE_PATH });
    for (const [name, { previewImage }] of Object.entries(ANDROID_WIDGETS))
      await page.getByTestId(name).screenshot({ path: previewImage, omitBackground: true });
  } finally {
    await browser.close();
  }
}

bundlePage();
void writePreviews();
