import * as z from 'zod';

import { nameField } from './fields';
import { lengthField } from './length';
import type { Format } from '../i18n/format';
import { MAX_SIDE_CM, MIN_SIDE_CM } from '../model/limits';

export const bedNameForm = (format: Format) => z.object({ name: nameField(format) });

export const sideForm = (format: Format, original: number) =>
  z.object({ length: lengthField(format, { min: MIN_SIDE_CM, max: MAX_SIDE_CM, original }) });
