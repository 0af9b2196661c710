import { withoutPlantings } from '../draft';
import { NO_SELECTION } from '../state';
import { onSelection } from './put';

export const removeSelection = onSelection((_, { draft, selection }) => ({
  draft: withoutPlantings(draft, selection),
  selection: NO_SELECTION,
}));
