import { createStore } from 'zustand/vanilla';

export interface Message {
  /** Tells a repeat of the same text from the first time. */
  readonly id: number;
  readonly text: string;
}

interface MessagesState {
  readonly toast: Message | null;
  readonly announcement: Message | null;
}

/** Toasts are for everyone; announcements are only spoken by screen readers. */
export function createMessages() {
  const store = createStore<MessagesState>(() => ({ toast: null, announcement: null }));
  let lastId = 0;
  return {
    store,
    toast: (text: string) => store.setState({ toast: { id: ++lastId, text } }),
    dismissToast: () => store.setState({ toast: null }),
    announce: (text: string) => store.setState({ announcement: { id: ++lastId, text } }),
  };
}
