import { registerRootComponent } from 'expo';

import { createApp } from '@/components/shell/App';
import { deviceServices } from '@/services/device/deviceServices';

registerRootComponent(createApp(deviceServices));
