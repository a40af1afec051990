import { execFileSync } from 'node:child_process';

const RESTRICTED_PROPERTY = ['no-restricted-properties'];
const RESTRICTED_IMPORT = ['no-restricted-imports'];

const CASES = [
  ['src/features/sample.ts', '(0.25).toFixed(1);', RESTRICTED_PROPERTY],
  ['native/sample.ts', '(0.25).toFixed(1);', RESTRICTED_PROPERTY],
  ['src/core/sample.ts', "Number.parseFloat('1');", RESTRICTED_PROPERTY],
  ['src/core/sample.ts', "parseFloat('1');", ['no-restricted-globals']],
  ['src/features/sample.ts', 'dose.centimicrograms;', RESTRICTED_PROPERTY],
  ['src/core/decimal.ts', '(0.25).toFixed(1);', []],
  ['src/core/sample.ts', "import '@/db/keys';", RESTRICTED_IMPORT],
  ['src/core/commands/sample.ts', "import '../../diary/state';", RESTRICTED_IMPORT],
  ['src/core/sample.ts', "import 'react';", RESTRICTED_IMPORT],
  ['src/diary/sample.ts', "import '../../native/clock';", RESTRICTED_IMPORT],
  ['src/features/sample.ts', "import '../../dev/devApp';", RESTRICTED_IMPORT],
  ['index.ts', "import './dev/devApp';", RESTRICTED_IMPORT],
  ['src/db/sample.ts', "import '@/core/model';", []],
];

// ESLint loads its config with `import()`, which Jest's sandbox does not support.
const LINT_SCRIPT = `
  const { ESLint } = require('eslint');
  const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted') });
  const results = JSON.parse(process.argv[1]).map(async ([filePath, code]) => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    return [filePath, code, messages.map(({ ruleId }) => ruleId)];
  });
  Promise.all(results).then((rows) => console.log(JSON.stringify(rows)));
`;

test('ESLint refuses float conversions and upward imports', () => {
  const output = execFileSync(process.execPath, ['-e', LINT_SCRIPT, JSON.stringify(CASES)], {
    encoding: 'utf8',
  });
  expect(JSON.parse(output)).toEqual(CASES);
});
