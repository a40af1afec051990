import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runExpoCli } from './expoCli';

const EXPORT_TIMEOUT_MS = 15 * 60_000;
const MAX_BYTECODE_BYTES = 5_000_000;
/** The Hermes compiler has no binary for Arm Linux. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch.startsWith('arm'));
const testBytecode = canCompileBytecode ? test : test.skip;

let outputDirectory;
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'injection-diary-export-'));
  const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  const bytecodeArgs = canCompileBytecode ? [] : ['--no-bytecode'];
  return runExpoCli([...args, ...bytecodeArgs, '--output-dir', outputDirectory], PROJECT_ROOT);
}, EXPORT_TIMEOUT_MS);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

describe.each([
  { platform: 'ios', foreignSources: /android-widget|health-connect|^native\/android/ },
  { platform: 'android', foreignSources: /^(native\/apple|modules)\/|healthKit/ },
])('the $platform bundle', ({ platform, foreignSources }) => {
  let bundlePath;
  let sources;
  beforeAll(() => {
    const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
    bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    sources = readJson(`${bundlePath}.map`).sources.map((source) => source.replace(/^\//, ''));
  });

  test('holds the production entry, the app and the real services', () => {
    expect(sources).toEqual(
      expect.arrayContaining([
        'index.ts',
        'src/App.tsx',
        'native/reminders/reminders.ts',
        `native/platformServices.${platform}.ts`,
      ]),
    );
  });

  test('holds no development or test code', () => {
    expect(sources.filter((source) => /^(dev|test|e2e|bench)\/|__tests__/.test(source))).toEqual(
      [],
    );
  });

  test("holds none of the other platform's services", () => {
    expect(sources.filter((source) => foreignSources.test(source))).toEqual([]);
  });

  testBytecode('is under 5.0 MB of Hermes bytecode', () => {
    expect(statSync(bundlePath).size).toBeLessThan(MAX_BYTECODE_BYTES);
  });
});
