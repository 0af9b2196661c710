import { endingUse } from '../../garden/plants';
import { withoutPlantings, withPlantings } from '../draft';
import { NO_SELECTION, type Command } from '../state';
import { onSelection } from './put';

export const removeSelection = onSelection((_, { draft, selection }) => ({
  draft: withoutPlantings(draft, selection),
  selection: NO_SELECTION,
}));

export const endUseOf =
  (plantId: string): Command =>
  ({ draft, today, sheet }) => {
    const { finished, droppedIds } = endingUse(draft.plantings, plantId, today);
    return { draft: withoutPlantings(withPlantings(draft, finished), droppedIds), sheet };
  };
