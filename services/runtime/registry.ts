interface Closable {
  dispose?(): void;
}

/** Keeps each bed's editor from when its screen first opens until the gardener leaves it. */
export function createRegistry<Editor extends object & Closable>() {
  const editors = new Map<string, Editor>();
  return {
    open(key: string, create: () => Editor): Editor {
      const editor = editors.get(key) ?? create();
      editors.set(key, editor);
      return editor;
    },
    find: (key: string): Editor | undefined => editors.get(key),
    all: (): Editor[] => [...editors.values()],
    close(key: string): void {
      editors.get(key)?.dispose?.();
      editors.delete(key);
    },
  };
}
