import { screen, within } from '@testing-library/react-native';

import { createAviationServices } from '@Dev/testing/aviationServices';
import { renderScreen } from '@Dev/testing/renderScreen';
import { CurrentDetail } from '@Screens/CurrentDetail/CurrentDetail';

it('shows the nearest observation in the units of the locale', async () => {
  await renderScreen({ CurrentDetail }, { services: createAviationServices() });

  const card = within(await screen.findByTestId('report-card'));
  expect(card.getByText('16 mi away · 12 min ago')).toBeOnTheScreen();
  expect(card.getByLabelText('Temp, 75°')).toBeOnTheScreen();
  expect(card.getByLabelText('Wind, SW 16 mph')).toBeOnTheScreen();
});
