import { screen, userEvent, within } from '@testing-library/react-native';

import { createAviationServices } from '@Dev/testing/aviationServices';
import { renderApp } from '@Dev/testing/renderApp';

it('shows the nearest observation in the units of the locale', async () => {
  await renderApp(createAviationServices());

  await userEvent.press(screen.getByTestId('current-card'));

  const card = within(await screen.findByTestId('report-card'));
  expect(card.getByText('16 mi away · 12 min ago')).toBeOnTheScreen();
  expect(card.getByLabelText('Temp, 75°')).toBeOnTheScreen();
  expect(card.getByLabelText('Wind, SW 16 mph')).toBeOnTheScreen();
});
