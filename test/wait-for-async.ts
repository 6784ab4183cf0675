import { act } from '@testing-library/react-native';

const MAX_ATTEMPT_COUNT = 100;
const INTERVAL_MS = 50;

/**
 * `waitFor` for an asynchronous `assertion`. Under fake timers, `waitFor` can resolve such an assertion
 * while its own `act` is still open, which breaks every later render in the file.
 */
export async function waitForAsync(assertion: () => Promise<unknown>): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    await act(() => jest.advanceTimersByTimeAsync(INTERVAL_MS));
    try {
      await act(assertion);
      return;
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
