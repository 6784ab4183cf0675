import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { removeAccountData } from '@/features/session/remove-account-data';
import { insertRun } from '@/test/measuring/memory-clips';
import { advanceTime, changeAppState, renderWithHardware } from '@/test/measuring/screen-actions';
import { launchApp } from '@/test/render-app';
import { SOUND_DURATION_MS } from '@/test/services/measuring-services';
import { pressButton, typeText } from '@/test/user-actions';

const URL = '/tools/running';

async function openRun(texts, options = {}, hardware = {}) {
  const app = await renderWithHardware({ url: URL, ...options }, hardware);
  for (const [index, text] of texts.entries()) {
    await typeText(`Segment ${index + 1}`, text);
  }
  return { ...app, clips: app.services.openClipStore(app.account.user.id) };
}

async function startRecording(buttonName = 'Record a voice note on segment 1') {
  await pressButton(buttonName);
  await screen.findByText('Recording');
  await advanceTime(1_000);
}

async function recordVoiceNote(buttonName) {
  await startRecording(buttonName);
  await pressButton('Stop');
  await screen.findByText('Ready to play');
}

describe('segments', () => {
  it('stays on the form while typing after a Reset from the Marks tab', async () => {
    await openRun(['1200']);
    await fireEvent.press(screen.getByRole('radio', { name: 'Marks' }));
    await pressButton('Reset');

    await typeText('Segment 1', '4');

    expect(screen.getByLabelText('Segment 1')).toBeOnTheScreen();
  });

  it('shows the running total on each segment', async () => {
    await openRun(['1200', '450', '45']);

    expect(screen.getAllByText(/^= /).map(({ children }) => children[0])).toEqual([
      '= 1200',
      '= 1650',
      '= 1695',
    ]);
  });

  it('gives no total while a length is unreadable', async () => {
    await openRun(['1200', '450']);

    await typeText('Segment 1', '2x4');

    expect(screen.queryByText(/^= /)).toBeNull();
  });

  it('gives no total while the text in the blank row is unreadable', async () => {
    await openRun(['1200', '2x4']);

    expect(screen.queryByText(/^= /)).toBeNull();
  });

  it('keeps the total when a length typed by mistake at the end is erased', async () => {
    await openRun(['1200', '7']);

    await typeText('Segment 2', '');

    expect(screen.getByText('1200 mm')).toBeOnTheScreen();
  });

  it('keeps the field of an erased last length, so that typing can continue', async () => {
    await openRun(['1200', '7']);
    const field = screen.getByLabelText('Segment 2');

    await typeText('Segment 2', '');

    expect(screen.getByLabelText('Segment 2')).toBe(field);
  });

  it('keeps the voice note of an erased last length', async () => {
    await openRun(['1200']);
    await recordVoiceNote();
    await pressButton('Done');

    await typeText('Segment 1', '');

    expect(screen.getByRole('button', { name: 'Play the voice note on segment 1' })).toBeOnTheScreen();
  });

  it('offers metres for a length such as 2.4', async () => {
    await openRun(['2.4']);

    await pressButton('2.4 m?');

    expect(screen.getByText('2400 mm')).toBeOnTheScreen();
  });

  it('repeats a segment', async () => {
    await openRun(['450']);
    await pressButton('Edit segment 1');

    await typeText('Repeat', '4');
    await pressButton('Done');

    expect(screen.getByText('1800 mm')).toBeOnTheScreen();
  });

  it('leaves the total alone when a repeat count is refused', async () => {
    await openRun(['450']);
    await pressButton('Edit segment 1');

    for (const text of ['500', '5000']) await typeText('Repeat', text);
    expect(screen.getByText('Use a whole number from 1 to 2000.')).toBeOnTheScreen();
    await pressButton('Close');

    expect(screen.getByText('450 mm')).toBeOnTheScreen();
  });

  it('moves a segment up', async () => {
    await openRun(['1200', '450']);
    await pressButton('Edit segment 2');

    await pressButton('Move up');
    await pressButton('Done');

    expect(screen.getByLabelText('Segment 1')).toHaveDisplayValue('450');
  });

  it('puts a deleted segment back where it was on Undo', async () => {
    await openRun(['1200', '450']);
    await pressButton('Edit segment 1');
    await pressButton('Delete');
    expect(screen.getByLabelText('Segment 1')).toHaveDisplayValue('450');

    await pressButton('Undo');

    expect(screen.getByLabelText('Segment 1')).toHaveDisplayValue('1200');
  });
});

describe('read-aloud', () => {
  it('speaks each segment and then the total', async () => {
    const { hardware } = await openRun(['3′ 4 5/16″', '8″'], { units: 'imperial' });

    await pressButton('Read aloud');
    await advanceTime(3 * SOUND_DURATION_MS);

    expect(hardware.spokenTexts).toEqual([
      'Segment 1. three feet, four and five sixteenths',
      'Segment 2. eight inches',
      'Total. four feet, five sixteenths of an inch',
    ]);
  });

  it('stops before an outdated total when a length changes', async () => {
    const { hardware } = await openRun(['1200']);
    await pressButton('Read aloud');

    await typeText('Segment 1', '1300');
    await advanceTime(3 * SOUND_DURATION_MS);

    expect(hardware.spokenTexts).toEqual(['Segment 1. twelve hundred']);
  });

  it('stops when the units change', async () => {
    const { hardware } = await openRun(['1200']);
    await pressButton('Read aloud');

    await fireEvent.press(screen.getByRole('radio', { name: 'ft-in' }));
    await advanceTime(3 * SOUND_DURATION_MS);

    expect(hardware.spokenTexts).toEqual(['Segment 1. twelve hundred']);
  });

  it('opens the Paywall for a free user', async () => {
    const { getPathname } = await openRun(['1200'], { tier: 'free' });

    await pressButton('Read aloud');

    expect(getPathname()).toBe('/paywall');
  });
});

describe('microphone', () => {
  it('is not requested until the first recording', async () => {
    const { hardware } = await openRun(['1200']);
    expect(hardware.promptCount).toBe(0);

    await startRecording();

    expect(hardware.promptCount).toBe(1);
  });

  it('disables Record and links to the settings when denied', async () => {
    const { services } = await openRun([], {}, { permission: 'blocked' });

    await pressButton('Open settings');

    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
    expect(services.links.openAppSettings).toHaveBeenCalled();
  });

  it('shows the hint when the prompt is refused', async () => {
    await openRun([], {}, { promptAnswer: 'denied' });

    await pressButton('Record');

    expect(await screen.findByText(/Microphone access is off/)).toBeOnTheScreen();
  });

  it('enables Record on return from the settings', async () => {
    const { hardware } = await openRun([], {}, { permission: 'blocked' });
    await screen.findByText(/Microphone access is off/);

    hardware.permission = 'granted';
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });
});

describe('voice notes', () => {
  it('plays a clip after a restart', async () => {
    const app = await openRun(['1200'], { tier: 'free' });
    await recordVoiceNote();
    const [clipId] = await app.clips.listIds();

    await launchApp(app, URL);
    await pressButton('Play the voice note on segment 1');

    expect(app.hardware.playedUris).toEqual([`memory:${clipId}`]);
  });

  it('keeps a recording when the app goes to the background', async () => {
    await openRun(['1200']);
    await startRecording();

    await changeAppState('background');

    expect(await screen.findByText('Ready to play')).toBeOnTheScreen();
  });

  it('keeps a recording when its sheet is closed', async () => {
    await openRun(['1200']);
    await startRecording();

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Play the voice note on segment 1' })).toBeOnTheScreen();
  });

  it('keeps a recording that a call interrupts', async () => {
    const { hardware } = await openRun(['1200']);
    await startRecording();

    hardware.isRecording = false;

    expect(await screen.findByText('Ready to play')).toBeOnTheScreen();
  });

  it('keeps a recording when another screen opens over it', async () => {
    const { clips } = await openRun(['1200']);
    await startRecording();

    await act(async () => router.push('/set-out'));

    expect(await clips.listIds()).toHaveLength(1);
  });

  it('keeps a recording when its screen is closed', async () => {
    const app = await openRun(['1200']);
    await startRecording();

    await act(async () => router.replace('/'));
    await launchApp(app, URL);

    expect(await screen.findByRole('button', { name: 'Play the voice note on segment 1' })).toBeOnTheScreen();
  });

  it('brings a replaced clip back on Undo', async () => {
    const { clips, hardware } = await openRun(['1200']);
    await recordVoiceNote();
    const [firstClipId] = await clips.listIds();
    await recordVoiceNote('Replace');

    await pressButton('Undo');
    await pressButton('Play');

    expect(hardware.playedUris).toEqual([`memory:${firstClipId}`]);
  });

  it('removes a deleted clip from the phone at the next start', async () => {
    const app = await openRun(['1200']);
    await recordVoiceNote();
    await pressButton('Delete');
    expect(await app.clips.listIds()).toHaveLength(1);

    await launchApp(app, URL);

    expect(await app.clips.listIds()).toEqual([]);
  });

  it('removes the clips of a deleted account', async () => {
    const { services, account, clips, database } = await openRun(['1200']);
    await recordVoiceNote();
    await screen.unmount();
    await database.close();

    await removeAccountData(services, account.user.id);

    expect(await clips.listIds()).toEqual([]);
  });

  it('says so when a saved clip has not been downloaded', async () => {
    await renderWithHardware({
      seed: (database) => insertRun(database, [randomUUID()]),
      url: ({ id }) => `${URL}?calculationId=${id}`,
    });

    await pressButton('Play the voice note on segment 1');

    expect(await screen.findByText(/isn’t on this phone yet/)).toBeOnTheScreen();
  });
});
