import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_NOTES_LENGTH } from '@/constants/limits';
import { getLengthError } from '@/lib/text-fields';

export const IDLE_DELAY_MS = 1_500;
/**
 * Bounds what a crash can lose while the user types without a pause. It is not shorter because the
 * outbox does not coalesce edits: each save is one mutation, and one conflict if it loses a merge.
 */
export const MAX_DELAY_MS = 3_000;

export interface NotesState {
  text: string;
  /** The notes as last loaded or saved, which are the base value of the next save. */
  savedText: string;
  /** Set while `text` is too long to save. */
  lengthError: string | undefined;
  /** True from a failed save until a save succeeds or there is no unsaved text. */
  hasFailedSave: boolean;
}

export interface NotesAutosaver {
  store: StoreApi<NotesState>;
  setText(text: string): void;
  /** Adopts notes that changed in the database, once there is no unsaved text. */
  receiveStoredText(storedText: string): void;
  /** Saves any unsaved text now, which also retries a failed save. */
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
    lengthError: undefined,
    hasFailedSave: false,
  }));
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;
  let maxTimeout: ReturnType<typeof setTimeout> | undefined;
  let lastSave = Promise.resolve();
  /** Stored notes that arrived while there was unsaved text. */
  let deferredText: string | undefined;

  function receiveStoredText(storedText: string): void {
    const { text, savedText } = store.getState();
    deferredText = text === savedText ? undefined : storedText;
    if (text === savedText) store.setState({ text: storedText, savedText: storedText, hasFailedSave: false });
  }

  async function saveUnsavedText(): Promise<void> {
    const { text, savedText, lengthError } = store.getState();
    if (text === savedText) return receiveStoredText(deferredText ?? savedText);
    if (lengthError) return;
    if (await save(savedText, text)) {
      // The save moved the notes that it replaced to `conflicts`.
      deferredText = undefined;
      store.setState({ savedText: text, hasFailedSave: false });
    } else {
      store.setState({ hasFailedSave: true });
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
      store.setState({ text, lengthError: getLengthError(text, MAX_NOTES_LENGTH) });
      clearTimeout(idleTimeout);
      idleTimeout = setTimeout(flush, IDLE_DELAY_MS);
      maxTimeout ??= setTimeout(flush, MAX_DELAY_MS);
    },
  };
}
