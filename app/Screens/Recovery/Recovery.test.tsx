import { screen } from '@testing-library/react-native';

import { buildForecast } from '@Dev/testing/forecastFixtures';
import { pressControl } from '@Dev/testing/interactions';
import { renderApp, restartApp } from '@Dev/testing/renderApp';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

async function startWithMalformedForecast() {
  const services = await renderApp();
  const { cache } = services.storage;
  const forecastKey = cache.getKeys().find((key) => key.includes('"forecast"'));
  cache.setItem(forecastKey, JSON.stringify({ ...buildForecast(), current: null }));
  jest.spyOn(services.system, 'hideSplashScreen');
  await restartApp(services);
  return services;
}

it('remounts the navigator on retry after a render error', async () => {
  const { appData } = await renderApp();
  appData.getVersion = () => {
    throw new Error('Injected render error');
  };
  await pressControl('Settings');
  await pressControl(/About Echotop/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(await screen.findByLabelText('Kansas City, change place')).toBeOnTheScreen();
});

it('hides the splash screen after an error at start-up', async () => {
  const { system } = await startWithMalformedForecast();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(system.hideSplashScreen).toHaveBeenCalled();
});

it('recovers from a malformed cached response', async () => {
  await startWithMalformedForecast();

  await pressControl('Clear cache and try again');

  expect(await screen.findByText('84°')).toBeOnTheScreen();
});
