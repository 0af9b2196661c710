import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { hapticTick } from './hapticTick';
import { newId } from './newId';
import { onOutsideWrite } from './onOutsideWrite';
import { photoStore } from './photoStore';
import { pickPhoto } from './pickPhoto';
import { spareStorage } from './spareStorage';
import type { Services } from '../runtime/services';

/** The real device. There is no `entitlement`: the app is a paid download, so nothing in it is locked. */
export const deviceServices: Services = {
  storage: AsyncStorage,
  spareStorage,
  onOutsideWrite,
  now: () => new Date(),
  newId,
  locales: getLocales,
  hapticTick,
  pickPhoto,
  photoStore,
  openSettings: Platform.select({ native: openSettings }),
};
