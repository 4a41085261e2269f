import { pressControl } from '@Dev/testing/interactions';
import { renderScreen } from '@Dev/testing/renderScreen';

import { Licenses } from './Licenses';

it('opens the terms URL of a native library', async () => {
  const { system } = await renderScreen({ Licenses });

  await pressControl(/Google ML Kit/);

  expect(system.openedUrls).toEqual(['https://developers.google.com/ml-kit/terms']);
});
