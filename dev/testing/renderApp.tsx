import { act, render, screen, userEvent, within } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@Dev/fakes/createFakeServices';
import { getStore } from '@Stores/Core/store';
import type { StoreDefinition } from '@Stores/Core/storeDefinition';
import { type PlaceRecord, placesStore } from '@Stores/placesStore';
import { settingsStore } from '@Stores/settingsStore';

import { App } from '../../App';
import { buildForecast } from './forecastFixtures';
import { KANSAS_CITY } from './placeFixtures';

export const REQUEST_CHAIN_DURATION_MS = 10;

/** Writes to storage, for the next `renderApp` or `restartApp`. */
export function seedStore<State extends object>(
  services: FakeServices,
  definition: StoreDefinition<State>,
  state: Partial<State>,
): void {
  getStore(services.storage, definition).setState(state);
}

export function readStore<State extends object>(
  services: FakeServices,
  definition: StoreDefinition<State>,
): State {
  return getStore(services.storage, definition).getState();
}

/** A device after first run, whose server answers `/forecast`. */
export function createSeededServices(records: PlaceRecord[] = [KANSAS_CITY]): FakeServices {
  const services = createFakeServices();
  seedStore(services, settingsStore, { disclaimerAccepted: true, isFirstRunComplete: true });
  seedStore(services, placesStore, { records });
  services.http.stubRoute('/forecast', () => buildForecast());
  return services;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services = createSeededServices()): Promise<FakeServices> {
  await render(<App services={services} />);
  await advanceTime(0);
  return services;
}

export async function restartApp(services: FakeServices): Promise<void> {
  await screen.unmount();
  await renderApp(services);
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  // A sheet mounts in an animation frame during the press, and its effects must run inside `act`.
  await advanceTime(0);
}

export async function openFromMenu(title: string): Promise<void> {
  await pressControl('Menu');
  await userEvent.press(within(await screen.findByTestId('sheet')).getByText(title));
}

/** Opens `echotop://<path>` and waits for the screen's dependent requests. */
export async function openDeepLink({ launch }: FakeServices, path: string): Promise<void> {
  await act(() => launch.openLink(`echotop://${path}`));
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
}
