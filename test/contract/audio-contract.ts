import { randomBytes, randomUUID } from 'node:crypto';

import { matchError, type ContractClient } from './contract-client';

const MP4_HEADER = Buffer.from('\0\0\0\x18ftypM4A ', 'latin1');
const WEBM_HEADER = Buffer.from('1a45dfa3', 'hex');

export function describeAudio(anonymous: ContractClient): void {
  let user: ContractClient;
  let path: string;

  function uploadClip(content: Buffer<ArrayBuffer>) {
    const form = new FormData();
    form.append('file', new Blob([content]), 'clip');
    return user.send(`PUT ${path}`, form);
  }

  beforeAll(async () => {
    user = await anonymous.signUp();
  });

  beforeEach(() => {
    path = `/audio/${randomUUID()}`;
  });

  test.each([
    ['audio/mp4', MP4_HEADER],
    ['audio/webm', WEBM_HEADER],
  ])('a clip of type %s downloads intact', async (mediaType, header) => {
    const content = Buffer.concat([header, randomBytes(2000)]);
    await uploadClip(content);

    expect(await user.send(`GET ${path}`)).toEqual({ status: 200, mediaType, body: content });
  });

  test('a clip is invisible to another account', async () => {
    await uploadClip(Buffer.concat([MP4_HEADER, randomBytes(100)]));

    expect(await (await anonymous.signUp()).send(`GET ${path}`)).toEqual(matchError(404, 'not_found'));
  });

  test('the list holds the clips of its account only', async () => {
    await uploadClip(Buffer.concat([MP4_HEADER, randomBytes(100)]));

    expect((await user.send('GET /audio')).body.ids).toContain(path.split('/').at(-1));
    expect((await (await anonymous.signUp()).send('GET /audio')).body).toEqual({ ids: [] });
  });

  test('another format is refused', async () => {
    expect(await uploadClip(Buffer.from('<html>not audio</html>'))).toEqual(
      matchError(415, 'audio_type_unsupported'),
    );
  });

  test('a clip over 10 MiB is refused', async () => {
    const response = await uploadClip(Buffer.concat([MP4_HEADER], 10 * 1024 * 1024 + 1));

    expect(response).toEqual(matchError(413, 'audio_too_large'));
  });
}
