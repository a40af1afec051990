import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { getLaunchOptions } from './chromium';
import { serveWebBuild } from './serveWebBuild';

const SCREENS = [
  { name: 'home', path: '/', colorScheme: 'light' },
  { name: 'log-shot', path: '/log/shot', colorScheme: 'light', time: '2027-01-11T08:02Z' },
  { name: 'totals', path: '/history', colorScheme: 'light' },
  { name: 'weight', path: '/history?tab=weight', colorScheme: 'dark' },
  { name: 'widgets', path: '/settings/widgets', colorScheme: 'dark' },
] as const;
const SAMPLE_TIME = '2027-01-07T09:41Z';

async function captureScreen(
  browser: Browser,
  baseURL: string,
  screen: (typeof SCREENS)[number],
): Promise<void> {
  const { name, path, colorScheme } = screen;
  const page = await browser.newPage({
    baseURL,
    colorScheme,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  const setClock = (time: string) =>
    page.evaluate((instant) => devApp.standIns.clock.setNow(instant), Date.parse(time));

  await page.goto('/');
  await page.getByRole('button', { name: 'Accept' }).waitFor();
  await setClock(SAMPLE_TIME);
  await page.evaluate(() => devApp.loadSample('elevenWeeks'));
  if ('time' in screen) await setClock(screen.time);
  await page.evaluate(() => devApp.standIns.billing.renewSubscription());
  await page.evaluate(() => devApp.runtime.refreshInForeground());

  await page.goto(path, { waitUntil: 'networkidle' });
  const image = await page.screenshot({ style: '#panel-handle { display: none }' });
  await sharp(image).png({ palette: true }).toFile(`docs/screenshots/${name}.png`);
  await page.close();
}

async function takeScreenshots(): Promise<void> {
  const { baseURL, closeServer } = await serveWebBuild();
  const browser = await chromium.launch(getLaunchOptions());
  for (const screen of SCREENS) await captureScreen(browser, baseURL, screen);
  await browser.close();
  closeServer();
}

void takeScreenshots();
