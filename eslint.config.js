const fs = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
];

const SCREEN_AREAS = fs.readdirSync(path.join(__dirname, 'src', 'screens'));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'server', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal',
          message: 'A phone cannot render a string outside Text.',
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...BARREL_IMPORTS,
            {
              name: 'react-native',
              importNames: ['Alert', 'Switch', 'Text'],
              message: 'Use the primitive from src/components.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/screens/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: path.join(__dirname, 'src', 'screens'),
          zones: SCREEN_AREAS.map((area) => ({
            target: area,
            from: '.',
            except: [...new Set([area, 'shared'])],
            message: 'Move what two areas use to src/screens/shared.',
          })),
        },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
    // The rule protects Metro's inlining, which Node scripts do not go through.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
]);
