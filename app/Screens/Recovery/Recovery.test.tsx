import { screen } from '@testing-library/react-native';

import * as dailyOutlook from '@Components/Forecast/DailyOutlook';
import { pressControl } from '@Dev/testing/interactions';
import { renderApp, restartApp } from '@Dev/testing/renderApp';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

async function restartWithRenderError() {
  const services = await renderApp();
  const renderOutlook = jest.spyOn(dailyOutlook, 'DailyOutlook').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  jest.spyOn(services.system, 'hideSplashScreen');
  await restartApp(services);
  renderOutlook.mockRestore();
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
  const { system } = await restartWithRenderError();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(system.hideSplashScreen).toHaveBeenCalled();
});

it('refetches a cached response after Clear cache', async () => {
  const { http } = await restartWithRenderError();

  await pressControl('Clear cache and try again');

  expect(await screen.findByText('84°')).toBeOnTheScreen();
  expect(http.getRequestUrls('/forecast')).toHaveLength(2);
});
