import { screen } from '@testing-library/react-native';

import { openFromMenu } from '@Dev/testing/interactions';
import { renderApp } from '@Dev/testing/renderApp';
import { createSeededServices } from '@Dev/testing/seededServices';

it('limits the back swipe to the screen edge', async () => {
  await renderApp(createSeededServices());
  await openFromMenu('Widgets');

  const nativeScreens = screen.container.queryAll(({ type }) => type === 'RNSScreen');

  expect(nativeScreens.at(-1)).toHaveProp('fullScreenSwipeEnabled', 'false');
});
