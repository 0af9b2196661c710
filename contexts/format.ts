import type { Format } from '@/services/i18n/format';

import { requiredContext } from './requiredContext';

export const [FormatContext, useFormat] = requiredContext<Format>('Format');
