import { readFileSync } from 'node:fs';
import path from 'node:path';

export const TEST_APPLE_TEAM_ID = 'TESTTEAM01';

/** The temporary copy of the project in which globalSetup.ts generated ios/ and android/. */
export function getPrebuildDirectory() {
  const directory = process.env.PREBUILD_DIRECTORY;
  if (!directory) throw new Error('PREBUILD_DIRECTORY is unset: run the Jest project native-build');
  return directory;
}

export function readPrebuildFile(relativePath) {
  return readFileSync(path.join(getPrebuildDirectory(), relativePath), 'utf8');
}
