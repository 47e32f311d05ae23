const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// A directory may import its own layer and any later one.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['storage', 'api'],
  ['config', 'i18n'],
  ['domain'],
  ['content'],
  ['face'],
];
const PURE_DIRECTORIES = ['domain', 'content', 'face'];
const OPEN_DIRECTORIES = ['config', 'i18n'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const developmentImports = {
  regex: '^@(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};
const parentImports = { regex: '^\\.\\./', message: 'Use a path alias such as @/.' };
const nativeModuleImports = { regex: '^@modules/', message: 'modules/ is in an earlier layer.' };
const pureDirectoryPatterns = [
  { regex: '^@?(react|expo)', message: 'domain, content and face are framework-free.' },
  {
    regex: '^@/(config/|i18n/|navigation/routes$)',
    allowTypeImports: true,
    message: 'domain, content and face may import only types from this module.',
  },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [developmentImports, parentImports, ...patterns] },
      ],
    },
  };
}

function getLayerPatterns(directory) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const earlierDirectories = LAYERS.slice(0, layerIndex)
    .flat()
    .filter((name) => !OPEN_DIRECTORIES.includes(name));
  const patterns = [
    {
      regex: `^@/(?!navigation/routes$)(${['App', ...earlierDirectories].join('|')})(/|$)`,
      message: `${directory} must not import an earlier layer; see docs/architecture.md.`,
    },
  ];
  if (OPEN_DIRECTORIES.includes(directory)) patterns.push(nativeModuleImports);
  if (PURE_DIRECTORIES.includes(directory)) {
    patterns.push(nativeModuleImports, ...pureDirectoryPatterns);
  }
  return patterns;
}

module.exports = defineConfig([
  globalIgnores(['server', 'ios', 'android', '**/dist', '**/.expo', 'src/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/internal-regex': '^@(assets|dev|modules|test)?/',
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc performs these checks without parsing node_modules a second time.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports(['index.ts', 'src/App.tsx'], []),
  restrictImports(['modules/**/*.ts'], getLayerPatterns('storage')),
  LAYERS.flat().map((name) =>
    restrictImports([`src/${name}/**/*.{ts,tsx}`], getLayerPatterns(name)),
  ),
  restrictImports(['src/navigation/routes.ts'], getLayerPatterns('config')),
  {
    files: TEST_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  prettierConfig,
]);
