import type { Entitlement } from './entitlement';
import type { PhotoStore, PickPhoto } from './photos';
import type { DeviceLocale } from '../i18n/locale';
import type { ArchiveServices } from '../storage/gardenArchive';

/** All that the app needs from outside. An entry point hands it in. */
export interface Services extends ArchiveServices {
  readonly now: () => Date;
  readonly locales: () => readonly DeviceLocale[];
  readonly onOutsideWrite: (listener: () => void) => void;
  readonly hapticTick: () => void;
  readonly pickPhoto: PickPhoto;
  readonly photoStore: PhotoStore;
  /** Opens the system's settings for the app. A browser has none. */
  readonly openSettings?: () => void;
  readonly entitlement?: Entitlement;
  /** Enlarges text on top of the system's setting, which a browser does not report. */
  readonly textScale?: number;
}
