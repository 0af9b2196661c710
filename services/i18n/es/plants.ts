import type { Translation } from '../translation';

export const plants: Translation['plants'] = {};
