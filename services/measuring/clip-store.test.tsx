import { randomUUID } from 'node:crypto';

import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { File, Paths } from 'expo-file-system';

import { openClipStore } from './clip-store';

const BYTES = new Uint8Array([0, 255, 128, 10]);

let userId;
let clips;

beforeEach(() => {
  userId = randomUUID();
  clips = openClipStore(userId);
});

it('moves a recording from the cache into the account’s directory', async () => {
  const recording = new File(Paths.cache, 'recording.m4a');
  recording.write(BYTES);

  await clips.importRecording('clip', recording.uri);

  expect(await clips.findUri('clip')).toBe(new File(Paths.document, 'audio', userId, 'clip.m4a').uri);
  expect(recording.exists).toBe(false);
});

it('does not list a download that was cut short', async () => {
  await clips.writeClip('complete', BYTES);
  new File(Paths.document, 'audio', userId, 'truncated.partial').write(BYTES);

  expect(await clips.listIds()).toEqual(['complete']);
});

it('gives a blob that Expo’s fetch encodes as a file part, byte for byte', async () => {
  await clips.writeClip('clip', BYTES);
  const clip = await clips.readClip('clip');

  const { body } = await convertFormDataAsync({ entries: () => [['file', clip]] });

  expect(Buffer.from(body).toString('latin1')).toMatch(
    /name="file"; filename="clip.m4a"\r\n.*\r\n\x00\xff\x80\n\r\n--/s,
  );
});

it('deletes only its own account’s clips', async () => {
  const otherClips = openClipStore(randomUUID());
  await clips.writeClip('clip', BYTES);
  await otherClips.writeClip('clip', BYTES);

  await clips.deleteAll();

  expect([await clips.listIds(), await otherClips.listIds()]).toEqual([[], ['clip']]);
});

it('deletes an account that never recorded', async () => {
  await expect(clips.deleteAll()).resolves.toBeUndefined();
});
