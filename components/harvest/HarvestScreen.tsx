import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useGarden, usePlanting } from '@/hooks/useGarden';

import { HarvestForm } from './HarvestForm';

/** Corrects the harvest in the address, or logs a new one for the planting in it. */
export function HarvestScreen() {
  const { id, plantingId } = useLocalSearchParams<{ id?: string; plantingId?: string }>();
  const harvest = useGarden(({ harvests }) => (id ? harvests.find((each) => each.id === id) : undefined));
  const planting = usePlanting(harvest?.plantingId ?? plantingId);
  return planting ? <HarvestForm planting={planting} harvest={harvest} /> : <NotFoundScreen />;
}
