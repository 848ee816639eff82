const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEV = { regex: '(^|/)dev/', message: 'Production code must not import from dev/.' };
const MAPLIBRE = {
  regex: '^(@maplibre/maplibre-react-native|maplibre-gl)',
  message: 'Only src/map/NativeMap.js imports MapLibre.',
};
const DEVICE = {
  regex:
    '^(expo-(location|notifications|file-system|asset|background-task|task-manager)|expo/fetch|@react-native-async-storage|@react-native-community/netinfo)',
  message: 'Only src/services imports device and network modules.',
};
const ICON_ROOT = {
  regex: '^(lucide-react-native|@expo-google-fonts/outfit)$',
  message: 'Import by subpath: the package root bundles every icon or font weight.',
};
const APP_STATE = {
  regex: '(^|/)(store|services|navigation|screens)/|^react-redux|^@react-navigation',
  message: 'Components take props and import no store, service or navigation.',
};
const PLATFORM = {
  regex: '^(react|expo|@expo|@react|@reduxjs)|(^|/)(store|services|hooks|components|screens)/',
  message: 'src/gtfs and src/domain are pure JavaScript.',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted', message: 'Hermes lacks toSorted.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes lacks Map.groupBy.' },
];
const ITERATOR_HELPER = {
  selector:
    'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
  message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
};
const WEB_BRANCH = {
  selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
  message: 'src/ is written for the phone. The dev entry hands in what the browser needs.',
};
const CLOCK_READ = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  message: 'Rules take the time as a parameter.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: ['src/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV, ICON_ROOT, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', '**/*.generated.js']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', 'dev/server/**', 'scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['src/__tests__/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['src/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER, WEB_BRANCH],
    },
  },
  {
    files: ['src/gtfs/**', 'src/domain/**'],
    rules: { 'no-restricted-syntax': ['error', ITERATOR_HELPER, CLOCK_READ] },
  },
  restrictImports(['index.js', 'src/**'], MAPLIBRE, DEVICE),
  restrictImports(['src/services/**'], MAPLIBRE),
  restrictImports(['src/map/NativeMap.js'], DEVICE),
  restrictImports(['src/components/**'], MAPLIBRE, DEVICE, APP_STATE),
  restrictImports(['src/gtfs/**', 'src/domain/**'], MAPLIBRE, PLATFORM),
]);
