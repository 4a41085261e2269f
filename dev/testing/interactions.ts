import { act, screen, userEvent, within } from '@testing-library/react-native';

import type { FakeServices } from '@Dev/fakes/createFakeServices';

/** Fake time in which a chain of dependent requests completes. */
export const REQUEST_CHAIN_DURATION_MS = 10;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  // A sheet mounts in an animation frame during the press, and its effects must run inside `act`.
  await advanceTime(0);
}

/** Requires `renderApp`. */
export async function openFromMenu(title: string): Promise<void> {
  await pressControl('Menu');
  await userEvent.press(within(await screen.findByTestId('sheet')).getByText(title));
}

/** Opens `echotop://<path>` and waits for the screen's requests. Requires `renderApp`. */
export async function openDeepLink({ launch }: FakeServices, path: string): Promise<void> {
  await act(() => launch.openLink(`echotop://${path}`));
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
}
