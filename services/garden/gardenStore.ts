import { createStore, type StoreApi } from 'zustand/vanilla';

import { together } from './together';
import type { Garden, GardenChange } from '../model/garden';
import type { Settings } from '../model/settings';
import { NewerFormatError } from '../storage/document';
import {
  openArchive,
  type ArchiveServices,
  type GardenArchive,
  type Repairs,
} from '../storage/gardenArchive';

export interface GardenState {
  readonly status: 'loading' | 'ready' | 'unreadable' | 'newerFormat';
  /** Includes the changes that are not on the device yet. */
  readonly garden: Garden;
  readonly hasFailedWrite: boolean;
  /** Damage that was found on opening, until the gardener has read of it. */
  readonly repairs: Repairs | null;
}

export interface GardenStore {
  readonly store: StoreApi<GardenState>;
  open(): Promise<void>;
  /** Shows the change at once, and resolves to whether it reached the device. If not, it is kept for a retry. */
  apply(change: GardenChange): Promise<boolean>;
  /** Takes in what another tab has saved, writes what is still unsaved, and resolves to whether that worked. */
  flush(): Promise<boolean>;
  dismissRepairs(): void;
}

export function createGardenStore(services: ArchiveServices, defaults: Settings): GardenStore {
  const store = createStore<GardenState>(() => ({
    status: 'loading',
    garden: { settings: defaults, beds: [], customPlants: [], plantings: [], harvests: [], drafts: [] },
    hasFailedWrite: false,
    repairs: null,
  }));
  const unsaved: GardenChange[] = [];
  let archive: GardenArchive | undefined;
  let lastWrite = Promise.resolve(true);

  async function read() {
    archive = await openArchive(services, defaults);
    const { repairs } = archive;
    store.setState({ status: 'ready', garden: together(...unsaved)(archive.garden()) });
    if (repairs.restored.length || repairs.lost.length) store.setState({ repairs });
  }

  async function write() {
    if (!archive) return false;
    let isWritten = true;
    try {
      // When another tab has saved, this one's changes go on top of that garden instead of replacing it.
      if (await archive.isStale()) await read();
      const changeCount = unsaved.length;
      await archive.write(store.getState().garden);
      unsaved.splice(0, changeCount);
      // The garden is safe by now, and the next write tidies again.
      await archive.tidy().catch(() => undefined);
    } catch (error) {
      if (error instanceof NewerFormatError) store.setState({ status: 'newerFormat' });
      isWritten = false;
    }
    if (store.getState().hasFailedWrite === isWritten) store.setState({ hasFailedWrite: !isWritten });
    return isWritten;
  }

  const flush = () => (lastWrite = lastWrite.then(write));

  return {
    store,
    flush,
    async open() {
      store.setState({ status: 'loading' });
      try {
        await read();
        void flush();
      } catch (error) {
        store.setState({ status: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable' });
      }
    },
    apply(change) {
      unsaved.push(change);
      store.setState({ garden: change(store.getState().garden) });
      return flush();
    },
    dismissRepairs: () => store.setState({ repairs: null }),
  };
}
