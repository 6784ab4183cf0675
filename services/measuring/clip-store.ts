import { Directory, File, Paths } from 'expo-file-system';

import type { ClipStore } from '@/lib/audio/clip-store';

const CLIP_EXTENSION = '.m4a';

/** Keeps clips in the document directory, since the system empties the cache when space is short. */
export function openClipStore(userId: string): ClipStore {
  const directory = new Directory(Paths.document, 'audio', userId);
  const getFile = (clipId: string): File => new File(directory, clipId + CLIP_EXTENSION);

  function createDirectory(): void {
    directory.create({ intermediates: true, idempotent: true });
  }

  return {
    async listIds() {
      const names = directory.exists ? directory.list().map(({ name }) => name) : [];
      return names
        .filter((name) => name.endsWith(CLIP_EXTENSION))
        .map((name) => name.slice(0, -CLIP_EXTENSION.length));
    },
    async importRecording(clipId, recordingUri) {
      createDirectory();
      await new File(recordingUri).move(getFile(clipId));
    },
    async writeClip(clipId, bytes) {
      createDirectory();
      // Written under another name first, so that a crash cannot leave a truncated clip.
      const partialFile = new File(directory, `${clipId}.partial`);
      partialFile.write(bytes);
      await partialFile.move(getFile(clipId), { overwrite: true });
    },
    readClip: async (clipId) => getFile(clipId),
    findUri: async (clipId) => (getFile(clipId).exists ? getFile(clipId).uri : null),
    deleteClip: async (clipId) => getFile(clipId).delete(),
    async deleteAll() {
      if (directory.exists) directory.delete();
    },
  };
}
