import { createI18n } from '@/services/i18n/createI18n';
import { createFormat } from '@/services/i18n/format';

export const formatFor = (language = 'en', units = 'metric') =>
  createFormat(createI18n(language).t, language, units);
