import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, changeAppState, renderWithHardware } from '@/test/measuring/screen-actions';
import { SOUND_DURATION_MS } from '@/test/services/measuring-services';
import { pressButton } from '@/test/user-actions';

import { openSetOut, useSetOutStore } from './set-out-store';

const SET_OUT = {
  title: 'Deck',
  accent: 'deck',
  origin: 'from the start',
  marks: [{ positionMm: 1755 }, { positionMm: 1847, label: 'Double joist' }, { positionMm: 1939 }],
};

beforeEach(() => useSetOutStore.setState(useSetOutStore.getInitialState()));

async function openMarks(options = {}) {
  const app = await renderWithHardware(options);
  await act(async () => openSetOut(SET_OUT));
  return app;
}

async function chooseInterval(name) {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

function expectMark(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

it('steps forward and back through the marks', async () => {
  await openMarks({ tier: 'free' });

  for (const name of ['Next mark', 'Next mark', 'Back one mark']) await pressButton(name);

  expectMark('1847');
});

it('shows the mark in the current units', async () => {
  await openMarks({ units: 'imperial' });

  expectMark('5′ 9 1/8″');
});

it('ends after the last mark', async () => {
  await openMarks();

  for (const name of ['Next mark', 'Next mark', 'Finish']) await pressButton(name);

  expectMark('All marked out');
});

it('starts again from the end', async () => {
  await openMarks();
  for (const name of ['Next mark', 'Next mark', 'Finish']) await pressButton(name);

  await pressButton('Start again');

  expectMark('1755');
});

it('resumes an unfinished list when it is opened again', async () => {
  await openMarks();
  await pressButton('Next mark');
  await pressButton('Back');

  await act(async () => openSetOut({ ...SET_OUT }));

  expectMark('1847');
});

it('says what to do after a cold start', async () => {
  await renderWithHardware({ url: '/set-out' });

  expectMark('No marks to set out');
});

it('keeps the screen awake only while it is open', async () => {
  const { hardware } = await openMarks();
  expect(hardware.wakeLockCount).toBe(1);

  await pressButton('Back');

  expect(hardware.wakeLockCount).toBe(0);
});

it('speaks each mark on tap', async () => {
  const { hardware } = await openMarks();

  await pressButton('Read aloud');
  await pressButton('Next mark');

  expect(hardware.spokenTexts).toEqual(['seventeen fifty-five', 'eighteen forty-seven. Double joist']);
});

it('counts an interval from the end of the spoken mark', async () => {
  await openMarks();
  await chooseInterval('Auto 5 s');

  await advanceTime(SOUND_DURATION_MS + 4_900);
  expectMark('1755');
  await advanceTime(100);

  expectMark('1847');
});

it('does not advance while the app is in the background', async () => {
  await openMarks();
  await chooseInterval('Auto 5 s');

  await changeAppState('background');
  await advanceTime(20_000);

  expectMark('1755');
});

it('does not advance when the speech engine fails', async () => {
  const { services } = await openMarks();
  services.speech.speakText = () => Promise.reject(new Error('No engine'));

  await chooseInterval('Auto 5 s');
  await screen.findByText(/could not read aloud/);
  await advanceTime(20_000);

  expectMark('1755');
});

it('opens the Paywall when a free user picks an interval', async () => {
  const { getPathname } = await openMarks({ tier: 'free' });

  await chooseInterval('Auto 5 s, needs Pro');

  expect(getPathname()).toBe('/paywall');
});
