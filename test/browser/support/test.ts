import { test as base, expect } from '@playwright/test';

import { gardenerOn } from './gardener';
import { TODAY } from '../../support/records';

export { expect };

/** Every browser test starts on a known day, and fails on a console error or a request that leaves the app. */
export const test = base.extend({
  now: [`${TODAY}T10:00:00Z`, { option: true }],

  expectedError: [null, { option: true }],

  async gardener({ page, context, baseURL, now, expectedError }, provide) {
    const faults = [];
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('weberror', (error) => faults.push(error.error().stack));
    context.on('request', (request) => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && !url.startsWith(baseURL)) faults.push(`Outside request: ${url}`);
    });
    await context.clock.setSystemTime(now);

    await provide(await gardenerOn(page));

    expect(faults.filter((fault) => !expectedError?.test(fault))).toEqual([]);
  },
});
