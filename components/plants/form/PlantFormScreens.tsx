import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useFormat } from '@/contexts/format';
import { useRuntime } from '@/contexts/runtime';
import { blankPlant } from '@/services/catalogue/catalogue';
import type { Plant } from '@/services/model/plant';
import { arm } from '@/services/plan/commands/place';

import { PlantRoute } from '../PlantRoute';
import { PlantForm } from './PlantForm';

/** Opened from a bed's picker, it starts on what was searched for, and leaves the new plant ready to place. */
export function NewPlantScreen() {
  const { name = '', bedId = '' } = useLocalSearchParams<{ name?: string; bedId?: string }>();
  const { language } = useFormat();
  const { services, planEditors } = useRuntime();
  const [plant] = useState(() => ({ ...blankPlant(services.newId()), names: { [language]: name } }));
  return <PlantForm isNew plant={plant} onSaved={() => planEditors.find(bedId)?.run(arm(plant.id))} />;
}

const EditPlant = ({ plant }: { readonly plant: Plant }) =>
  plant.isCustom ? <PlantForm plant={plant} /> : <NotFoundScreen />;

export const EditPlantScreen = () => <PlantRoute screen={EditPlant} />;
