import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { renderApp, type RenderAppOptions } from '@/test/render-app';
import {
  createFakeHardware,
  createFakeMeasuringServices,
  type FakeHardware,
} from '@/test/services/measuring-services';

export async function renderWithHardware<Seeded>(
  options: RenderAppOptions<Seeded>,
  overrides?: Partial<FakeHardware>,
) {
  const hardware = createFakeHardware(overrides);
  jest.mocked(AppState.addEventListener).mockClear();
  return { hardware, ...(await renderApp({ ...options, services: createFakeMeasuringServices(hardware) })) };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function changeAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([type, listener]) => type === 'change' && listener(state)));
}
