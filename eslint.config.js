const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const inSource = (...folders) => folders.map((folder) => `./src/${folder}`);
const aboveData = ['screens', 'navigation', 'components', 'hooks', 'theme', 'i18n'];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', 'playwright-report'] },
  expo,
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['./dev', './test'] },
            { target: './src/domain', from: inSource(...aboveData, 'store', 'services') },
            // This is what keeps criteria and stars out of every request.
            { target: './src/services', from: inSource(...aboveData, 'store') },
            { target: './src/store', from: inSource(...aboveData) },
            { target: inSource('components', 'hooks'), from: './src/screens' },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import the one module: Metro bundles the whole barrel.',
        })),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns'],
          patterns: ['react*', '@react*', 'expo*', 'axios', '@tanstack/*', '@reduxjs/*'],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { jest: 'readonly', __dirname: 'readonly' } },
  },
]);
