import type { MemoryServer } from '@/dev/memory-server/memory-server';
import type { ClipStore } from '@/lib/audio/clip-store';
import type { FetchClip } from '@/lib/audio/clip-transfer';
import type { LocalDatabase } from '@/lib/database/local-database';
import { SAMPLE_CALCULATION } from '@/test/database/sample-values';

/** Bytes that the server accepts as MP4. `content` tells clips apart. */
export function createClipBytes(content: string) {
  return new Uint8Array(Buffer.from(`\0\0\0\x18ftypM4A \xff\xfe${content}`, 'latin1'));
}

export function createMemoryClipStore(): ClipStore {
  const clips = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    listIds: async () => [...clips.keys()],
    importRecording: async (clipId, recordingUri) => void clips.set(clipId, createClipBytes(recordingUri)),
    writeClip: async (clipId, bytes) => void clips.set(clipId, bytes),
    async readClip(clipId) {
      const bytes = clips.get(clipId);
      if (!bytes) throw new Error(`The store has no clip ${clipId}`);
      return new Blob([bytes]);
    },
    findUri: async (clipId) => (clips.has(clipId) ? `memory:${clipId}` : null),
    deleteClip: async (clipId) => void clips.delete(clipId),
    deleteAll: async () => clips.clear(),
  };
}

export function createMemoryFetch(server: MemoryServer): FetchClip {
  return (url, request) => server.handleRequest(new Request(url, request));
}

/** The inputs of a running calculation with one 1,200 mm segment per clip. */
export function createRunInputs(clipIds: string[]) {
  return { schemaVersion: 1, segments: clipIds.map((audioId) => ({ id: audioId, lengthMm: 1200, audioId })) };
}

export function insertRun(database: LocalDatabase, clipIds: string[]) {
  const values = { ...SAMPLE_CALCULATION, kind: 'running', inputs: createRunInputs(clipIds) };
  return database.write((transaction) => transaction.insert('calculations', values));
}
