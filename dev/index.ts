import '@expo/metro-runtime';

import { createApp } from '@/components/shell/App';
import { deviceServices } from '@/services/device/deviceServices';
import { registerRootComponent } from 'expo';

import { unlockedEntitlement } from './entitlements';

registerRootComponent(createApp({ ...deviceServices, entitlement: unlockedEntitlement }));
