import { render, waitFor } from '@testing-library/react-native';

import type { Account } from '@/features/session/account';
import { AccountContext } from '@/features/session/use-account';
import { startTimer } from '@/lib/time/timer';
import { openTestDatabase } from '@/test/database/open-test-database';

import { TimerProvider, useRunningTimer } from './TimerProvider';

function TimerConsumer({ onRender }) {
  onRender(useRunningTimer());
  return null;
}

test('the first render of a screen already has the running timer', async () => {
  const database = await openTestDatabase();
  await database.write((transaction) => startTimer(transaction, 'job'));
  const onRender = jest.fn();

  await render(
    <AccountContext value={{ database } as Account}>
      <TimerProvider>
        <TimerConsumer onRender={onRender} />
      </TimerProvider>
    </AccountContext>,
  );

  await waitFor(() => expect(onRender).toHaveBeenCalled());
  expect(onRender.mock.calls[0][0]).toMatchObject({ jobId: 'job', running: true });
});
