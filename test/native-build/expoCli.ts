import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Rejects with the command's output if it fails. */
export function runExpoCli(args, workingDirectory) {
  // Jest's variables would put Babel and Metro into test mode.
  const environment = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...environment, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
