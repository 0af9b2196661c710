import type { Runtime } from '@/services/runtime/createRuntime';

import { requiredContext } from './requiredContext';

export const [RuntimeContext, useRuntime] = requiredContext<Runtime>('Runtime');
