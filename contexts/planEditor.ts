import type { PlanEditor } from '@/services/plan/planEditor';

import { requiredContext } from './requiredContext';

export const [PlanEditorContext, usePlanEditor] = requiredContext<PlanEditor>('PlanEditor');
