const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** An import may only point to its own layer or to a later one. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'domain',
  'i18n',
  'theme',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['./dev', './tests', './src/App.tsx', ...LAYERS.slice(0, index).map((name) => `./src/${name}`)],
  message: `src/${layer} may import only the layers after it: ${LAYERS.join(', ')}.`,
}));

const nativeWindRestrictions = [
  {
    selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
    message: 'NativeWind drops function styles on phones. Use active: classes.',
  },
  {
    selector:
      "JSXOpeningElement:matches([name.object.name='Animated'], [name.name=/^(LinearGradient|Svg|Dialog|Switch|Keyboard.*View)$/]) > JSXAttribute[name.name='className']",
    message: 'className works only on core components. Use style.',
  },
];

const colorRestriction = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colour literals belong in src/theme or src/components/artwork.',
};

const paperRestriction = {
  group: ['react-native-paper', 'react-native-paper-dates'],
  message: 'Only src/components/ui imports Paper.',
};

const zodRestriction = {
  name: 'zod',
  message: 'Import zod/v3: the root entry adds all of its locales to the bundle.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server/.venv', 'test-results', 'src/services/api/schema.ts']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/unbound-method': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: layerZones.filter((zone) => zone.target !== './src/domain') },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { paths: [zodRestriction], patterns: [paperRestriction] }],
      'no-restricted-syntax': ['error', ...nativeWindRestrictions, colorRestriction],
    },
  },
  { files: ['src/components/ui/**', 'src/theme/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/theme/**', 'src/components/artwork/**'],
    rules: { 'no-restricted-syntax': ['error', ...nativeWindRestrictions] },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [{ name: '@/services/api/schema', allowTypeImports: true }],
          patterns: [
            {
              regex:
                '^(react|expo|@/(navigation|screens|components|hooks|contexts|services/(?!api/schema$)))',
              message: 'src/domain is pure: no React, no device and no service.',
            },
          ],
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
  { files: ['tests/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['tests/setup.ts', 'tailwind.config.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
