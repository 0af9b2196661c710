import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** expo-crypto's own `randomUUID` is missing in a browser on plain http. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
