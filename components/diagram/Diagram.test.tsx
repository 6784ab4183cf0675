import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { layoutDrawing } from '@/lib/diagram/layout-drawing';
import { createStudDrawing } from '@/test/diagram/sample-drawings';

import { Diagram } from './Diagram';

const SIZE = { width: 358, height: 215 };
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const DRAWING = createStudDrawing(7);

async function renderDiagram(props?: Partial<ComponentProps<typeof Diagram>>) {
  await render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <Diagram drawing={DRAWING} height={SIZE.height} {...props} />
    </SafeAreaProvider>,
  );
  await fireEvent(screen.getByTestId('diagram'), 'layout', { nativeEvent: { layout: SIZE } });
}

function fireGesture(testId: string, events: object[]) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function pinchOut(scale = 3) {
  const focus = { focalX: 180, focalY: 190 };
  return fireGesture('diagram-pinch', [
    { ...focus, state: State.BEGAN, scale: 1 },
    { ...focus, state: State.ACTIVE, scale: 1 },
    { ...focus, scale },
    { ...focus, state: State.END, scale },
  ]);
}

function listDrawnTexts() {
  return screen.root!.queryAll((node) => node.type === 'RNSVGTSpan').map((node) => node.props.content);
}

function isPanEnabled() {
  return getByGestureTestId('diagram-pan').config.enabled;
}

it('gives screen readers the title and summary', async () => {
  await renderDiagram();
  expect(screen.getByRole('img', { name: 'Sample. A sample drawing.' })).toBeOnTheScreen();
});

it('draws the labels', async () => {
  await renderDiagram({ highlightId: 'stud-2' });
  expect(listDrawnTexts()).toEqual(expect.arrayContaining(['2400 high', 'Stud at 1200']));
});

it('shows only the placeholder while there is no drawing', async () => {
  await renderDiagram({ drawing: undefined, placeholder: 'Enter the total rise.' });
  expect(screen.getByText('Enter the total rise.')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

it('selects what is tapped', async () => {
  const onSelect = jest.fn();
  await renderDiagram({ onSelect });
  const [point] = layoutDrawing(DRAWING, SIZE).targets.find(({ id }) => id === 'stud-3')!.points;
  await fireGesture('diagram-tap', [point!]);
  expect(onSelect).toHaveBeenCalledWith('stud-3');
});

it('leaves drags to the page until it is zoomed', async () => {
  await renderDiagram();
  expect(isPanEnabled()).toBe(false);
  await pinchOut();
  expect(isPanEnabled()).toBe(true);
});

it('snaps a slight pinch back to the fitted view', async () => {
  await renderDiagram();
  await pinchOut(1.05);
  expect(isPanEnabled()).toBe(false);
});

it('lays the drawing out again after a pinch', async () => {
  await renderDiagram();
  await pinchOut();
  expect(listDrawnTexts()).not.toContain('2400 high');
});

it('fits a zoomed drawing on a double tap', async () => {
  await renderDiagram();
  await pinchOut();
  await fireGesture('diagram-double-tap', [{ x: 100, y: 100 }]);
  expect(listDrawnTexts()).toContain('2400 high');
});

describe('full screen', () => {
  async function openFullScreen() {
    const onFullScreenChange = jest.fn();
    await renderDiagram({ onFullScreenChange });
    await fireEvent.press(screen.getByRole('button', { name: 'Expand drawing' }));
    return onFullScreenChange;
  }

  it('reports opening and closing', async () => {
    const onFullScreenChange = await openFullScreen();
    await fireEvent.press(screen.getByRole('button', { name: 'Close full screen' }));
    expect(onFullScreenChange.mock.calls).toEqual([[true], [false]]);
  });

  it('closes on the back action', async () => {
    await openFullScreen();
    await fireEvent(screen.getByLabelText('Sample'), 'requestClose');
    expect(screen.queryByRole('button', { name: 'Close full screen' })).toBeNull();
  });

  it('reports closing when the screen unmounts', async () => {
    const onFullScreenChange = await openFullScreen();
    await screen.unmount();
    expect(onFullScreenChange).toHaveBeenLastCalledWith(false);
  });
});

it('draws only the highlighted label in a low card', async () => {
  await renderDiagram({ height: 110, highlightId: 'lengthMm' });
  expect(listDrawnTexts()).toEqual(['3645 long']);
});

it('has no expand button in a low card', async () => {
  await renderDiagram({ height: 110 });
  expect(screen.queryByRole('button', { name: 'Expand drawing' })).toBeNull();
});
