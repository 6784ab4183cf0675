import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/render-app';

async function renderWall(tier) {
  const app = await renderApp({ url: '/tools/wall', tier });
  await screen.findByLabelText('Wall length');
  return app;
}

const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const getFieldText = (label) => screen.getByLabelText(label).props.value;

describe('a free user', () => {
  test('sees the marks and stud lengths of a straight wall', async () => {
    await renderWall('free');

    await pressControl('radio', 'Studs');

    expect(screen.getByLabelText('Stud 2, Mark 578, Length 2310')).toBeOnTheScreen();
  });

  test.each([
    ['radio', 'Raked, needs Pro'],
    ['button', 'Add a window'],
    ['button', 'Add noggings'],
  ])('gets the Paywall from the %s "%s"', async (role, name) => {
    const app = await renderWall('free');

    await pressControl(role, name);

    expect(app.getPathname()).toBe('/paywall');
  });

  test('is offered metres for a joining wall at 2.4', async () => {
    await renderWall('free');
    await pressControl('button', 'Add a joining wall');
    await enterText('Joining wall 1 from left end', '2.4');
    await pressControl('button', 'Hide keypad');

    await pressControl('button', '2.4 m?');

    expect(getFieldText('Joining wall 1 from left end')).toBe('2400');
  });

  test('sees no cut list', async () => {
    await renderWall('free');

    await pressControl('radio', 'Cut list, needs Pro');

    expect(screen.queryByText('8 × 2310 mm')).toBeNull();
    expect(screen.getByText('The cut list needs Pro')).toBeOnTheScreen();
  });
});

describe('a Pro user', () => {
  test('keeps the right height through a switch to Straight and back', async () => {
    await renderWall('pro');
    await pressControl('radio', 'Raked');
    await enterText('Right height', '3150');

    await pressControl('radio', 'Straight');
    await pressControl('radio', 'Raked');

    expect(getFieldText('Right height')).toBe('3150');
  });

  test('gets no sill when a door’s head is raised', async () => {
    await renderWall('pro');
    await pressControl('button', 'Add a door');

    await enterText('Door 1 head height', '2250');
    await pressControl('button', 'Hide keypad');
    await pressControl('radio', 'Cut list');

    expect(screen.getByLabelText('Jack stud, 2 × 2205 mm')).toBeOnTheScreen();
    expect(screen.queryByText('Sill')).toBeNull();
  });

  test('opens the cut list in the timber order', async () => {
    await renderWall('pro');
    await pressControl('radio', 'Cut list');

    await pressControl('button', 'Work out the timber order');

    await screen.findByLabelText('Piece 2 length');
    expect([getFieldText('Piece 2 quantity'), getFieldText('Piece 2 length')]).toEqual(['8', '2310']);
  });
});
