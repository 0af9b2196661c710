import type { Services } from '@/services/runtime/services';

import { demoServices } from './demoServices';

/** In a browser the switches come from the address, such as `/?photos=denied`; on a phone, from the environment. */
const switches = new URLSearchParams(
  [globalThis.location?.search, process.env.EXPO_PUBLIC_SWITCHES].join('&'),
);

export const switchedServices: Partial<Services> = {
  ...(switches.get('photos') === 'denied' && { pickPhoto: async () => 'denied' }),
  ...(switches.has('demo') && demoServices()),
  textScale: Number(switches.get('textScale')) || 1,
};
