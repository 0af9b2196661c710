import type { Translation } from '../translation';

export const shape: Translation['shape'] = {};
