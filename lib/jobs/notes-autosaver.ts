import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_NOTES_LENGTH } from '@/constants/limits';
import { getLengthError } from '@/lib/text-fields';

export const IDLE_DELAY_MS = 1_500;
/** Bounds what a crash can lose while the user types without a pause. */
export const MAX_DELAY_MS = 10_000;

export interface NotesState {
  text: string;
  /** The notes as last loaded or saved, which are the base value of the next save. */
  savedText: string;
  /** Why `text` is not being saved. */
  error: string | undefined;
}

export interface NotesAutosaver {
  store: StoreApi<NotesState>;
  setText(text: string): void;
  /** Adopts notes that changed in the database, once there is no unsaved text. */
  receiveStoredText(storedText: string): void;
  /** Saves any unsaved text now. */
  flush(): Promise<void>;
}

/** Batches keystrokes into saves. `save` resolves to false if it failed, and never rejects. */
export function createNotesAutosaver(
  initialText: string,
  save: (baseText: string, text: string) => Promise<boolean>,
): NotesAutosaver {
  const store = createStore<NotesState>(() => ({
    text: initialText,
    savedText: initialText,
    error: undefined,
  }));
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;
  let maxTimeout: ReturnType<typeof setTimeout> | undefined;
  let lastSave = Promise.resolve();
  /** Stored notes that arrived while there was unsaved text. */
  let deferredText: string | undefined;

  function receiveStoredText(storedText: string): void {
    const { text, savedText } = store.getState();
    deferredText = text === savedText ? undefined : storedText;
    if (text === savedText) store.setState({ text: storedText, savedText: storedText });
  }

  async function saveUnsavedText(): Promise<void> {
    const { text, savedText } = store.getState();
    if (text === savedText) return receiveStoredText(deferredText ?? savedText);
    if (getLengthError(text, MAX_NOTES_LENGTH)) return;
    if (await save(savedText, text)) {
      // The save moved the notes that it replaced to `conflicts`.
      deferredText = undefined;
      store.setState((state) => ({ savedText: text, error: getLengthError(state.text, MAX_NOTES_LENGTH) }));
    } else {
      store.setState({ error: 'These notes aren’t saved yet. Keep typing to try again.' });
    }
  }

  function flush(): Promise<void> {
    clearTimeout(idleTimeout);
    clearTimeout(maxTimeout);
    maxTimeout = undefined;
    // Each save needs the previous one's text as its base.
    lastSave = lastSave.then(saveUnsavedText);
    return lastSave;
  }

  return {
    store,
    flush,
    receiveStoredText,
    setText(text) {
      store.setState({ text, error: getLengthError(text, MAX_NOTES_LENGTH) });
      clearTimeout(idleTimeout);
      idleTimeout = setTimeout(flush, IDLE_DELAY_MS);
      maxTimeout ??= setTimeout(flush, MAX_DELAY_MS);
    },
  };
}
