import { useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/runtime';

/** The address of a kept photo. Null while it is being found, and if it is missing. */
export function usePhotoAddress(name: string | null): string | null {
  const { photoStore } = useRuntime().services;
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    if (name)
      photoStore.locate(name).then(
        (uri) => setFound({ name, uri }),
        () => setFound({ name, uri: null }),
      );
  }, [photoStore, name]);
  return found?.name === name ? found.uri : null;
}

/** The photo of a plant that is being edited. Nothing is copied until `commit`. */
export function usePhotoChoice(keptName: string | null) {
  const { pickPhoto, photoStore, newId } = useRuntime().services;
  // Undefined leaves the kept photo as it is, and null removes it.
  const [pickedUri, setPickedUri] = useState<string | null>();
  const [problem, setProblem] = useState<'denied' | 'failed' | null>(null);
  const keptUri = usePhotoAddress(keptName);
  return {
    uri: pickedUri === undefined ? keptUri : pickedUri,
    isChanged: pickedUri !== undefined,
    problem,
    remove: () => setPickedUri(null),
    async pick() {
      const result = await pickPhoto().catch(() => 'failed' as const);
      setProblem(result === 'denied' || result === 'failed' ? result : null);
      if (typeof result === 'object') setPickedUri(result.uri);
    },
    /** Resolves to the photo's name for the plant, or to undefined if the photo could not be kept. */
    async commit(): Promise<string | null | undefined> {
      if (!pickedUri) return pickedUri === null ? null : keptName;
      const name = `${newId()}.jpg`;
      return photoStore.keep(name, pickedUri).then(
        () => name,
        () => void setProblem('failed'),
      );
    },
  };
}

export type PhotoChoice = ReturnType<typeof usePhotoChoice>;
