/** Resolves to the passing address of a photo that is already small, or to why there is none. */
export type PickPhoto = () => Promise<{ readonly uri: string } | 'denied' | 'cancelled'>;

/** The app's own copies of photos. Plants store only their names, since the app's folder moves with each update. */
export interface PhotoStore {
  keep(name: string, uri: string): Promise<void>;
  /** An address to show the photo from, or null when it is missing. */
  locate(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
}
