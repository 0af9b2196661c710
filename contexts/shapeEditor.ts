import type { ShapeEditor } from '@/services/outline/shapeEditor';

import { requiredContext } from './requiredContext';

export const [ShapeEditorContext, useShapeEditor] = requiredContext<ShapeEditor>('ShapeEditor');
