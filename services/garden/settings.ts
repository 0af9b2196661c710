import type { GardenChange } from '../model/garden';
import type { Settings } from '../model/settings';

export const changeSettings =
  (changes: Partial<Settings>): GardenChange =>
  (garden) => ({ ...garden, settings: { ...garden.settings, ...changes } });

export const dismissWelcome = changeSettings({ showWelcome: false });
