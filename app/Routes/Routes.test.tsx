import { screen } from '@testing-library/react-native';

import { createSeededServices, openFromMenu, renderApp } from '@Dev/testing/renderApp';

it('limits the back swipe to the screen edge', async () => {
  await renderApp(createSeededServices());
  await openFromMenu('Widgets');

  const nativeScreens = screen.container.queryAll(({ type }) => type === 'RNSScreen');

  expect(nativeScreens.at(-1)).toHaveProp('fullScreenSwipeEnabled', 'false');
});
