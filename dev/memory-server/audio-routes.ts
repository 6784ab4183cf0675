import { Hono } from 'hono';

import { sumBy } from '@/lib/sum-by';

import { authenticateCaller } from './accounts';
import { ApiError, MEBIBYTE, parseValue } from './api-error';
import { uuidSchema } from './row-schemas';
import type { ServerContext } from './server-context';

const MAX_CLIP_BYTES = 10 * MEBIBYTE;
const ACCOUNT_QUOTA_BYTES = 1024 * MEBIBYTE;

export function createAudioRoutes(server: ServerContext): Hono {
  const routes = new Hono();

  routes.get('/audio', (http) => {
    const { clips } = authenticateCaller(server, http).account;
    return http.json({ ids: [...clips.keys()] });
  });

  routes.put('/audio/:id', async (http) => {
    const { clips } = authenticateCaller(server, http).account;
    const id = parseValue(uuidSchema, http.req.param('id'));
    const { file } = await http.req.parseBody();
    if (!(file instanceof Blob)) throw new ApiError(400, 'invalid_request', 'the part "file" is missing');
    if (file.size > MAX_CLIP_BYTES) {
      throw new ApiError(413, 'audio_too_large', `file exceeds ${MAX_CLIP_BYTES} bytes`);
    }
    const usedBytes = sumBy([...clips.values()], (clip) => clip.bytes.length);
    if (!clips.has(id) && usedBytes + file.size > ACCOUNT_QUOTA_BYTES) {
      throw new ApiError(413, 'audio_quota_exceeded', `the account exceeds ${ACCOUNT_QUOTA_BYTES} bytes`);
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    clips.set(id, { contentType: detectContentType(Buffer.from(bytes)), bytes });
    return http.body(null, 204);
  });

  routes.get('/audio/:id', (http) => {
    const { clips } = authenticateCaller(server, http).account;
    const clip = clips.get(parseValue(uuidSchema, http.req.param('id')));
    if (!clip) throw new ApiError(404, 'not_found', 'the account has no clip with this id');
    return http.body(clip.bytes, 200, { 'Content-Type': clip.contentType });
  });

  return routes;
}

function detectContentType(content: Buffer): string {
  if (content.toString('latin1', 4, 8) === 'ftyp') return 'audio/mp4';
  if (content.toString('hex', 0, 4) === '1a45dfa3') return 'audio/webm';
  throw new ApiError(415, 'audio_type_unsupported', 'file is neither MP4 nor WebM');
}
