import type { Translation } from '../translation';

export const beds: Translation['beds'] = {};
