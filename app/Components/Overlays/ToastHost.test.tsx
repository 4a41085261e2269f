import { screen } from '@testing-library/react-native';

import { renderApp } from '@Dev/testing/renderApp';

it('renders no element before the first message', async () => {
  await renderApp();

  expect(screen.getByTestId('toastAnimatedContainer')).toBeEmptyElement();
});
