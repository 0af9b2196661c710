import '@expo/metro-runtime';

import { createApp } from '@/components/shell/App';
import { deviceServices } from '@/services/device/deviceServices';
import { registerRootComponent } from 'expo';

import { unlockedEntitlement } from './entitlements';
import { switchedServices } from './switches';

registerRootComponent(
  createApp({ ...deviceServices, entitlement: unlockedEntitlement, ...switchedServices }),
);
