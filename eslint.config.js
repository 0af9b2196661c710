const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each folder may import only those after it. */
const APP_LAYERS = [['app'], ['components'], ['hooks'], ['contexts'], ['services', 'plugins']];

/** The same within services. Folders on one line may not import each other. */
const SERVICE_LAYERS = [
  ['device'],
  ['runtime'],
  ['drawing', 'forms'],
  ['plan', 'outline'],
  ['garden', 'placement', 'canvas'],
  ['rules', 'storage', 'i18n'],
  ['catalogue', 'pictures'],
  ['model'],
  ['geometry', 'measures'],
].map((layer) => layer.map((folder) => `services/${folder}`));

const oneWay = (layers) =>
  layers
    .flatMap((layer, index) =>
      layer.map((target) => ({
        target,
        from: layers
          .slice(0, index + 1)
          .flat()
          .filter((other) => other !== target),
      })),
    )
    .filter(({ from }) => from.length);

const SHIPPED = [...APP_LAYERS.flat(), 'index.ts'];

const missingInHermes = { message: 'Hermes does not have it.' };

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWay(APP_LAYERS),
            ...oneWay(SERVICE_LAYERS),
            { target: SHIPPED, from: ['dev', 'test'] },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', ...missingInHermes },
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', ...missingInHermes })),
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          ...missingInHermes,
        },
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser. Use a Dialog.' },
      ],
    },
  },
  {
    files: ['services/**'],
    ignores: ['services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'Services are plain TypeScript.' }] },
      ],
    },
  },
]);
