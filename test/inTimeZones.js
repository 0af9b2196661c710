// Runs the tests of dates once in each zone. A process cannot change its zone from inside a Jest test.
const { execSync } = require('node:child_process');

for (const TZ of ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland']) {
  console.log(TZ);
  execSync('npx jest --selectProjects unit -- test/unit/time', {
    env: { ...process.env, TZ },
    stdio: 'inherit',
  });
}
