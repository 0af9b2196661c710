import type { Entitlement } from '@/services/runtime/entitlement';

const yes = async () => true;

export const unlockedEntitlement: Entitlement = { isUnlocked: yes, purchase: yes, restore: yes };
