import { pressControl } from '@Dev/testing/interactions';
import { renderApp } from '@Dev/testing/renderApp';

it('opens the terms of a native library', async () => {
  const { system } = await renderApp();
  await pressControl('Settings');
  await pressControl(/About Echotop/);
  await pressControl(/Licenses/);

  await pressControl(/Google ML Kit/);

  expect(system.openedUrls).toEqual(['https://developers.google.com/ml-kit/terms']);
});
