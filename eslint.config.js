const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Directories of src/, top layer first. A layer imports only from the layers after it. */
const LAYERS = [
  'app',
  'features',
  'design',
  'diary',
  'presenters',
  'i18n',
  'db',
  'services',
  'core',
];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const barrelImports = [
  { name: 'date-fns', message: 'Import date-fns/<function>: Metro does not tree-shake.' },
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>: Metro does not tree-shake.',
    allowTypeImports: true,
  },
];
const devImports = { regex: '(^|/)dev/', message: 'Production code must not import dev/.' };
const nativeImports = {
  regex: '^[./]+/(native|modules)/',
  message: 'src/ receives native services from the entry point.',
};
const reactImports = { regex: '^(react|expo|zustand)', message: 'core/ is pure TypeScript.' };

const missingInHermes = [
  { property: 'toSorted', message: 'Hermes has no toSorted.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes has no Object.groupBy.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes has no Map.groupBy.' },
];
const decimalMessage = 'Parse and format decimals through src/core/decimal.ts.';
const floatConversions = [
  { property: 'toFixed', message: decimalMessage },
  { property: 'toPrecision', message: decimalMessage },
  { object: 'Number', property: 'parseFloat', message: decimalMessage },
];
const doseInternals = {
  property: 'centimicrograms',
  message: 'Use the functions in src/core/dose.ts.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: barrelImports, patterns }] };
}

function createLayerConfig(layer, index) {
  const upperLayerImports = LAYERS.slice(0, index).map((upperLayer) => ({
    regex: `^(@|[./]*\\.\\.)/${upperLayer}/`,
    message: `${layer}/ must not import the higher layer ${upperLayer}/.`,
  }));
  const frameworkImports = layer === 'core' ? [reactImports] : [];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: restrictImports(devImports, nativeImports, ...upperLayerImports, ...frameworkImports),
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', '**/expo-env.d.ts', 'test-results/'] },
  expoConfig,
  {
    rules: {
      ...restrictImports(),
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
      'no-restricted-globals': ['error', { name: 'parseFloat', message: decimalMessage }],
      'no-restricted-properties': ['error', ...missingInHermes, ...floatConversions, doseInternals],
      'no-restricted-syntax': [
        'error',
        { selector: 'CatchClause[param=null]', message: 'Handle or report the caught error.' },
      ],
    },
  },
  {
    files: ['index.ts', 'src/*', 'native/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: restrictImports(devImports),
  },
  {
    // The React Compiler silently skips a component or hook that breaks one of these.
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'react-hooks/hooks': 'error',
      'react-hooks/todo': 'error',
      'react-hooks/syntax': 'error',
    },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['src/core/decimal.ts', 'src/core/dose.ts'],
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: {
      globals: { ...globals.jest, setTimeZone: 'readonly', getTimeZone: 'readonly' },
    },
  },
]);
