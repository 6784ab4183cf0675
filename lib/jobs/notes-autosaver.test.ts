import { MAX_NOTES_LENGTH } from '@/constants/limits';

import { createNotesAutosaver, IDLE_DELAY_MS, MAX_DELAY_MS } from './notes-autosaver';

let save;
let autosaver;

beforeEach(() => {
  jest.useFakeTimers();
  save = jest.fn().mockResolvedValue(true);
  autosaver = createNotesAutosaver('Old', save);
});

afterEach(() => jest.useRealTimers());

async function typeCharacters(characterCount) {
  for (let index = 0; index < characterCount; index++) {
    autosaver.setText(`${autosaver.store.getState().text}x`);
    await jest.advanceTimersByTimeAsync(200);
  }
}

test('a burst of keystrokes is one save', async () => {
  await typeCharacters(5);
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);
  expect(save.mock.calls).toEqual([['Old', 'Oldxxxxx']]);
});

test('typing without a pause is saved after the maximum delay', async () => {
  await typeCharacters(MAX_DELAY_MS / 200 + 1);
  expect(save).toHaveBeenCalledTimes(1);
});

test('a flush during a save uses that save as its base', async () => {
  autosaver.setText('First');
  save.mockImplementationOnce(async () => {
    autosaver.setText('Second');
    void autosaver.flush();
    return true;
  });
  await jest.runAllTimersAsync();
  expect(save.mock.calls).toEqual([
    ['Old', 'First'],
    ['First', 'Second'],
  ]);
});

test('a flush without a change saves nothing', async () => {
  await autosaver.flush();
  expect(save).not.toHaveBeenCalled();
});

test('notes from another device replace saved text', () => {
  autosaver.receiveStoredText('Remote');
  expect(autosaver.store.getState().text).toBe('Remote');
});

test('notes from another device replace neither unsaved text nor its base', async () => {
  autosaver.setText('Typed');
  autosaver.receiveStoredText('Remote');
  await autosaver.flush();
  expect(save).toHaveBeenCalledWith('Old', 'Typed');
});

test('notes from another device appear once the unsaved text is taken back', async () => {
  autosaver.setText('Typed');
  autosaver.receiveStoredText('Remote');
  autosaver.setText('Old');
  await autosaver.flush();
  expect(autosaver.store.getState().text).toBe('Remote');
});

test('notes from another device do not reappear after a save replaced them', async () => {
  autosaver.setText('Typed');
  autosaver.receiveStoredText('Remote');
  await autosaver.flush();
  await autosaver.flush();
  expect(autosaver.store.getState().text).toBe('Typed');
});

test('text over the limit is kept with an error, and not saved', async () => {
  const text = 'x'.repeat(MAX_NOTES_LENGTH + 3);
  autosaver.setText(text);
  await autosaver.flush();
  expect(autosaver.store.getState()).toMatchObject({
    text,
    lengthError: expect.stringContaining('Too long by 3'),
  });
  expect(save).not.toHaveBeenCalled();
});

describe('a failed save', () => {
  beforeEach(async () => {
    save.mockResolvedValueOnce(false);
    autosaver.setText('Typed');
    await autosaver.flush();
  });

  test('stays reported during further typing', () => {
    autosaver.setText('Typed more');
    expect(autosaver.store.getState().hasFailedSave).toBe(true);
  });

  test('is retried by the next flush', async () => {
    await autosaver.flush();
    expect(autosaver.store.getState()).toMatchObject({ savedText: 'Typed', hasFailedSave: false });
  });

  test('is no longer reported once the text equals the saved text', async () => {
    autosaver.setText('Old');
    await autosaver.flush();
    expect(autosaver.store.getState().hasFailedSave).toBe(false);
  });
});
