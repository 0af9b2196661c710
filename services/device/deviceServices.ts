import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { hapticTick } from './hapticTick';
import { newId } from './newId';
import { spareStorage } from './spareStorage';
import type { Services } from '../runtime/services';

/** The real device. There is no `entitlement`: the app is a paid download, so nothing in it is locked. */
export const deviceServices: Services = {
  storage: AsyncStorage,
  spareStorage,
  now: () => new Date(),
  newId,
  locales: getLocales,
  hapticTick,
};
