import { useRuntime } from '@/contexts/runtime';
import { idsOf } from '@/services/collections';
import { deleteCustomPlant, endUseOfPlant, plantingsOfPlant, putCustomPlant } from '@/services/garden/plants';
import type { GardenChange } from '@/services/model/garden';
import type { Plant } from '@/services/model/plant';
import { endUseOf } from '@/services/plan/commands/remove';
import { isFinishedBy } from '@/services/rules/span';

import { useChangeGarden, useGarden } from './useGarden';
import { useToday } from './useToday';

/** What can be done to one of the gardener's own plants. It reaches the open plans too, which may hold it. */
export function useCustomPlant(plant: Plant) {
  const { garden, planEditors, clipboard, services } = useRuntime();
  const changeGarden = useChangeGarden();
  const today = useToday();
  const usesCount = useGarden(
    (whole) => idsOf(plantingsOfPlant(whole, plant.id).filter((each) => !isFinishedBy(each, today))).size,
  );

  /** The old photo goes only once nothing on the device names it. */
  async function changePlant(change: GardenChange) {
    const isWritten = await changeGarden(change);
    const isStillShown = garden.store
      .getState()
      .garden.customPlants.some(({ photoUri }) => photoUri === plant.photoUri);
    if (plant.photoUri && isWritten && !isStillShown) await services.photoStore.remove(plant.photoUri);
  }

  function canComeBack() {
    const steps = planEditors
      .all()
      .flatMap(({ store }) => [...store.getState().undoStack.past, ...store.getState().undoStack.future]);
    const lists = [clipboard.getState(), ...steps.map(({ draft }) => draft)];
    return lists.some(({ plantings }) => plantings.some(({ plantId }) => plantId === plant.id));
  }

  return {
    usesCount,
    save: (edited: Plant) => changePlant(putCustomPlant(edited)),
    remove: () => changePlant(deleteCustomPlant(plant, canComeBack())),
    endUse() {
      void changeGarden(endUseOfPlant(plant.id, today));
      for (const editor of planEditors.all()) editor.run(endUseOf(plant.id));
    },
  };
}
