import { createContext, use } from 'react';
import { Keyboard, type HostInstance, type View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { EditKey } from '@/lib/keypad/apply-key';

import type { KeypadLayoutName } from './keypad-layouts';

/** What the keypad needs from a mounted field. */
export interface KeypadTarget {
  layoutName: KeypadLayoutName;
  view: View;
  pressKey: (key: EditKey) => void;
  /** Replaces the move to the following field. */
  onNext?: () => void;
}

export interface KeypadState {
  activeFieldId: string | undefined;
  /** The keypad was dismissed, rather than replaced by the system keyboard. */
  wasClosed: boolean;
  /** The system-keyboard field that the keypad was left for. */
  keyboardFieldView: HostInstance | undefined;
  targets: ReadonlyMap<string, KeypadTarget>;
  /** Returns the function that unregisters the target. */
  registerTarget: (fieldId: string, target: KeypadTarget) => () => void;
  /** The field may mount later, as one in a row that was just added does. */
  focusField: (fieldId: string) => void;
  pressKey: (key: EditKey) => void;
  focusNextField: () => void;
  /** Hides the keypad without touching the focus, which the input in `keyboardFieldView` has taken. */
  releaseField: (keyboardFieldView: HostInstance | undefined) => void;
  closeKeypad: () => void;
}

/** The bit of `compareDocumentPosition` that says the argument comes later. */
const DOCUMENT_POSITION_FOLLOWING = 4;

/** Fields mount in any order, so their order comes from the view tree. */
function findNextFieldId(targets: KeypadState['targets'], currentView: View): string | undefined {
  const isBefore = (first: View, second: View): boolean =>
    (first.compareDocumentPosition(second) & DOCUMENT_POSITION_FOLLOWING) !== 0;
  const laterFields = [...targets].filter(([, { view }]) => isBefore(currentView, view));
  return laterFields.sort(([, first], [, second]) => (isBefore(first.view, second.view) ? -1 : 1))[0]?.[0];
}

export function createKeypadStore(): StoreApi<KeypadState> {
  return createStore<KeypadState>((set, get) => ({
    activeFieldId: undefined,
    wasClosed: false,
    keyboardFieldView: undefined,
    targets: new Map(),
    registerTarget: (fieldId, target) => {
      set({ targets: new Map(get().targets).set(fieldId, target) });
      return () => {
        const targets = new Map(get().targets);
        targets.delete(fieldId);
        set({ targets });
      };
    },
    focusField: (activeFieldId) => set({ activeFieldId, wasClosed: false, keyboardFieldView: undefined }),
    pressKey: (key) => getActiveTarget(get())?.pressKey(key),
    focusNextField: () => {
      const target = getActiveTarget(get());
      if (!target) return;
      if (target.onNext) return target.onNext();
      const nextFieldId = findNextFieldId(get().targets, target.view);
      if (nextFieldId === undefined) get().closeKeypad();
      else get().focusField(nextFieldId);
    },
    releaseField: (keyboardFieldView) => {
      if (getActiveTarget(get())) set({ activeFieldId: undefined, keyboardFieldView });
    },
    closeKeypad: () => {
      Keyboard.dismiss();
      set({ activeFieldId: undefined, wasClosed: true, keyboardFieldView: undefined });
    },
  }));
}

export function getActiveTarget({ activeFieldId, targets }: KeypadState): KeypadTarget | undefined {
  return activeFieldId === undefined ? undefined : targets.get(activeFieldId);
}

export const KeypadContext = createContext<StoreApi<KeypadState> | undefined>(undefined);

export function useKeypad<Selected>(selector: (state: KeypadState) => Selected): Selected {
  const store = use(KeypadContext);
  if (!store) throw new Error('useKeypad was called outside a KeypadContext provider');
  return useStore(store, selector);
}

export function useIsKeypadOpen(): boolean {
  return useKeypad((state) => getActiveTarget(state) !== undefined);
}
