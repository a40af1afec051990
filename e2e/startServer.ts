import { serveWebBuild } from '../scripts/serveWebBuild';

/** Playwright's global setup. Its workers read `E2E_BASE_URL` through playwright.config.ts. */
export default async function startServer() {
  const { baseURL, closeServer } = await serveWebBuild();
  process.env.E2E_BASE_URL = baseURL;
  return closeServer;
}
