import { createStore } from 'zustand/vanilla';

import { createMessages } from './messages';
import { createPurchase } from './purchase';
import { createRegistry } from './registry';
import type { Services } from './services';
import { createGardenStore } from '../garden/gardenStore';
import { createI18n } from '../i18n/createI18n';
import { firstRunSettings, resolveLanguage } from '../i18n/locale';
import { toDay } from '../measures/day';
import type { Planting } from '../model/planting';
import type { ShapeEditor } from '../outline/shapeEditor';
import type { PlanEditor } from '../plan/planEditor';

/**
 * The app's long-lived objects. They are made outside React, because folding a phone or changing its text size
 * can rebuild every component, and drafts, selections and views must outlive that.
 */
export function createRuntime(services: Services) {
  const garden = createGardenStore(services, firstRunSettings(services.locales()));
  const language = () =>
    resolveLanguage(garden.store.getState().garden.settings.language, services.locales());
  const i18n = createI18n(language());
  const today = createStore(() => toDay(services.now()));
  let launchClaims = 0;

  function followLanguage() {
    if (language() !== i18n.language) void i18n.changeLanguage(language());
  }
  services.onOutsideWrite(garden.flush);
  garden.store.subscribe((state, before) => {
    if (state.garden.settings !== before.garden.settings) followLanguage();
  });

  return {
    services,
    garden,
    i18n,
    today,
    messages: createMessages(),
    purchase: services.entitlement && createPurchase(services.entitlement, garden),
    clipboard: createStore<{ plantings: readonly Planting[] }>(() => ({ plantings: [] })),
    planEditors: createRegistry<PlanEditor>(),
    shapeEditors: createRegistry<ShapeEditor>(),
    /** True for the first caller only, for what is done once after launch. */
    claimLaunch: () => launchClaims++ === 0,
    /** Reads again what may have changed while the app was away: the day and the device's language. */
    refresh() {
      today.setState(toDay(services.now()));
      followLanguage();
    },
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
