import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NO_DEV = {
  regex: '(^@yukgak/dev|/dev/)',
  message: 'Production code must not import dev/; a dev entry point passes stand-ins in.',
};
const NO_FUNCTIONS = {
  regex: '^@yukgak/functions',
  message: 'Imports point toward @yukgak/domain.',
};
const NO_MOBILE = { regex: '^@yukgak/mobile', message: 'Imports point toward @yukgak/domain.' };
const NO_NODE = { regex: '^node:', message: 'Node modules do not exist on a phone.' };
const NO_FIREBASE = { regex: '^firebase', message: 'Only services import Firebase.' };
const NO_LARGE_MODULES = {
  regex: '^(lucide-react-native|date-fns|firebase/firestore|zod)$',
  allowTypeImports: true,
  message: 'Metro does not tree-shake; import the single module, or firebase/firestore/lite.',
};
const NO_OTHER_SCREEN = {
  regex: '(^\\.\\./[^./][^/]*/|/screens/)',
  message: 'Screens do not import each other; move shared code to components/.',
};
const NO_STOCK_KNOWLEDGE = {
  regex: '(/components/|/screens/|^@yukgak/domain/documents)',
  message: 'Primitives know nothing about stocks.',
};
const NO_SIDE_EFFECTS = {
  regex: '^(firebase|node:|ky$)|/(publish|ingest|storage)/',
  message: 'Scoring is pure.',
};
const PHONE_PATTERNS = [NO_DEV, NO_FUNCTIONS, NO_NODE, NO_LARGE_MODULES];

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const BROWSER_AND_NODE_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'process',
  'Buffer',
];
const INCOMPLETE_HERMES_GLOBALS = ['Intl', 'URL', 'URLSearchParams', 'structuredClone'];
const INCOMPLETE_HERMES_METHODS = [
  'toLocaleString',
  'toLocaleDateString',
  'toLocaleTimeString',
  'toSorted',
];

export default defineConfig(
  globalIgnores(['build', '.cache', '**/.expo', '{mobile,dev}/{android,ios}']),
  { files: ['{mobile,dev}/**/*.{ts,tsx}'], extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser },
    extends: [typescriptEslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // RTK Query spells "no argument" and "no result" as void.
      '@typescript-eslint/no-invalid-void-type': 'off',
      // tsc checks these, and the plugin's versions parse every dependency.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },

  restrictImports(['packages/**/*.ts'], [...PHONE_PATTERNS, NO_MOBILE, NO_FIREBASE]),
  restrictImports(['functions/**/*.ts'], [NO_DEV, NO_MOBILE]),
  restrictImports(['functions/src/scoring/**/*.ts'], [NO_DEV, NO_MOBILE, NO_SIDE_EFFECTS]),
  restrictImports(['mobile/**/*.{ts,tsx}'], [NO_DEV, NO_FUNCTIONS]),
  restrictImports(
    ['mobile/index.ts', 'mobile/src/services/**/*.{ts,tsx}'],
    PHONE_PATTERNS,
    TEST_FILES,
  ),
  restrictImports(
    ['mobile/src/**/*.{ts,tsx}'],
    [...PHONE_PATTERNS, NO_FIREBASE],
    ['mobile/src/services/**', ...TEST_FILES],
  ),
  restrictImports(
    ['mobile/src/screens/*/*.{ts,tsx}'],
    [...PHONE_PATTERNS, NO_FIREBASE, NO_OTHER_SCREEN],
    TEST_FILES,
  ),
  restrictImports(
    ['mobile/src/ui/*.{ts,tsx}'],
    [...PHONE_PATTERNS, NO_FIREBASE, NO_STOCK_KNOWLEDGE],
    TEST_FILES,
  ),

  {
    files: ['mobile/index.ts', 'mobile/src/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_AND_NODE_GLOBALS.map((name) => ({
          name,
          message: 'It does not exist on a phone.',
        })),
        ...INCOMPLETE_HERMES_GLOBALS.map((name) => ({
          name,
          message: 'Hermes implements it incompletely.',
        })),
        { name: '__DEV__', message: 'A dev entry point passes stand-ins in.' },
      ],
      'no-restricted-properties': [
        'error',
        ...INCOMPLETE_HERMES_METHODS.map((property) => ({
          property,
          message: 'Hermes implements it incompletely.',
        })),
      ],
    },
  },
);
