import { LANGUAGES, type Language, type Settings } from '../model/settings';

/** One of the device's preferred locales, as expo-localization reports it. */
export interface DeviceLocale {
  readonly languageCode: string | null;
  readonly regionCode: string | null;
  readonly measurementSystem: 'metric' | 'us' | 'uk' | null;
}

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
};

/** Countries whose gardeners nearly all live south of the equator. */
const SOUTHERN_REGIONS = 'AO AR AU BO BR BW CL FJ LS MG MU MW MZ NA NC NZ PE PF PY RE SZ UY ZA ZM ZW'.split(
  ' ',
);

const SUNDAY_REGIONS = 'BZ CA CO DO GT HN IN JM MX NI PA PE PH PR PY SV TT US VE ZA'.split(' ');

/** Sunday is 0. Hermes has no `Intl.Locale` to ask. */
export const firstWeekdayIn = (tag: string): number =>
  SUNDAY_REGIONS.includes(tag.split('-')[1] ?? '') ? 0 : 1;

export function resolveLanguage(choice: Settings['language'], locales: readonly DeviceLocale[]): Language {
  if (choice !== 'system') return choice;
  return locales.flatMap(({ languageCode }) => LANGUAGES.filter((code) => code === languageCode))[0] ?? 'en';
}

/** Adds the device's region for the language, so that Britain gets "8 Jan" and Mexico a decimal point. */
export function localeTag(language: Language, locales: readonly DeviceLocale[]): string {
  const region = locales.find(({ languageCode }) => languageCode === language)?.regionCode;
  return region && /^([A-Z]{2}|\d{3})$/.test(region) ? `${language}-${region}` : language;
}

export function firstRunSettings([locale]: readonly DeviceLocale[]): Settings {
  const region = locale?.regionCode ?? '';
  // Browsers report no measurement system.
  const isImperial = locale?.measurementSystem ? locale.measurementSystem === 'us' : region === 'US';
  return {
    language: 'system',
    units: isImperial ? 'imperial' : 'metric',
    hemisphere: SOUTHERN_REGIONS.includes(region) ? 'S' : 'N',
    lastFrost: null,
    theme: 'system',
    showWelcome: true,
  };
}
