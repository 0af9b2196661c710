// Fails unless the phone bundles hold the app, and nothing from dev/ or test/. Their source maps list every file.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');

for (const platform of ['ios', 'android']) {
  const folder = `dist/phones/_expo/static/js/${platform}`;
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));

  assert(
    sources.some((source) => source.endsWith('components/plan/PlanScreen.tsx')),
    `${platform} lacks the app`,
  );
  assert.deepEqual(
    sources.filter((source) => /(^|\/)(dev|test)\/|\.web\.ts/.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} source files, none from dev/ or test/`);
}
