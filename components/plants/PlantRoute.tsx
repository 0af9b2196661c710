import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useCatalogue } from '@/hooks/useGarden';
import type { Plant } from '@/services/model/plant';

/** Shows a screen for the plant in the address, or the way back if there is no such plant. */
export function PlantRoute({ screen: Content }: { readonly screen: ComponentType<{ plant: Plant }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const catalogue = useCatalogue();
  return catalogue.has(id) ? <Content plant={catalogue.get(id)} /> : <NotFoundScreen />;
}
