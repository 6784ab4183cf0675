/** One account's voice clips on this device, by `audioId`. A listed clip is complete and never changes. */
export interface ClipStore {
  listIds(): Promise<string[]>;
  /** Moves a finished recording out of its temporary location. */
  importRecording(clipId: string, recordingUri: string): Promise<void>;
  writeClip(clipId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readClip(clipId: string): Promise<Blob>;
  /** A URI that the player accepts, or null if the clip is not on this device. */
  findUri(clipId: string): Promise<string | null>;
  deleteClip(clipId: string): Promise<void>;
  /** Removes the account's directory. Succeeds if there is none. */
  deleteAll(): Promise<void>;
}

/** Copies every clip of `source`, for an account whose rows are imported into another. Idempotent. */
export async function copyClips(source: ClipStore, target: ClipStore): Promise<void> {
  for (const clipId of await source.listIds()) {
    const clip = await source.readClip(clipId);
    await target.writeClip(clipId, new Uint8Array(await clip.arrayBuffer()));
  }
}
