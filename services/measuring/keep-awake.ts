import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Android rejects both calls while it has no activity, and so no screen to keep awake. */
function ignoreError(): void {}

export function keepScreenAwake(): () => void {
  // The screen stays awake until every tag is released, so callers can overlap.
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(ignoreError);
  return () => void deactivateKeepAwake(tag).catch(ignoreError);
}
