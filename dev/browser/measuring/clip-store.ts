import type { ClipStore } from '@/lib/audio/clip-store';

/** Keeps an account's clips in Cache Storage, which survives a reload. */
export function openBrowserClipStore(userId: string): ClipStore {
  const cacheName = `audio-${userId}`;

  async function putClip(clipId: string, body: BodyInit): Promise<void> {
    await (await caches.open(cacheName)).put(`/${clipId}`, new Response(body));
  }

  async function findClip(clipId: string): Promise<Blob | undefined> {
    return (await caches.match(`/${clipId}`, { cacheName }))?.blob();
  }

  return {
    async listIds() {
      const requests = await (await caches.open(cacheName)).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    importRecording: async (clipId, recordingUri) =>
      putClip(clipId, await (await fetch(recordingUri)).blob()),
    writeClip: putClip,
    async readClip(clipId) {
      const clip = await findClip(clipId);
      if (!clip) throw new Error(`Cache ${cacheName} has no clip ${clipId}`);
      return clip;
    },
    async findUri(clipId) {
      const clip = await findClip(clipId);
      return clip ? URL.createObjectURL(clip) : null;
    },
    deleteClip: async (clipId) => void (await (await caches.open(cacheName)).delete(`/${clipId}`)),
    deleteAll: async () => void (await caches.delete(cacheName)),
  };
}
