import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runExpoCli } from './expoCli';
import { TEST_APPLE_TEAM_ID } from './prebuild';

const EXCLUDED_PATHS = ['.git', '.expo', 'android', 'ios', 'dev', 'dist', 'node_modules'];

/** Prebuild rewrites ios/, android/, targets/ and package.json, so it runs in a temporary copy. */
export default async function runPrebuild() {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'injection-diary-prebuild-')));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  cpSync(PROJECT_ROOT, directory, {
    recursive: true,
    filter: (source) => !EXCLUDED_PATHS.includes(path.relative(PROJECT_ROOT, source)),
  });
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );

  process.env.APPLE_TEAM_ID = TEST_APPLE_TEAM_ID;
  process.env.PREBUILD_DIRECTORY = directory;
  await runExpoCli(['prebuild', '--no-install'], directory);
}
