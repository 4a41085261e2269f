import { render, screen } from '@testing-library/react-native';

import type { FakeServices } from '@Dev/fakes/createFakeServices';

import { App } from '../../App';
import { advanceTime } from './interactions';
import { createSeededServices } from './seededServices';

/** Mounts the whole app. Use it only for tabs, menu, drawer, deep links and start-up. */
export async function renderApp(services = createSeededServices()): Promise<FakeServices> {
  await render(<App services={services} />);
  await advanceTime(0);
  return services;
}

export async function restartApp(services: FakeServices): Promise<void> {
  await screen.unmount();
  await renderApp(services);
}
