import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { renderScreen } from '@Dev/testing/renderScreen';
import { GuidePage } from '@Screens/GuidePage/GuidePage';

import { Guide } from './Guide';

async function searchGuide(query) {
  await renderScreen({ Guide, GuidePage });
  await fireEvent.changeText(screen.getByLabelText('Search the Guide'), query);
}

it('labels search results as written by a model', async () => {
  await searchGuide('virga');

  expect(screen.getByText(/^An AI model wrote the Guide/)).toBeOnTheScreen();
});

it('opens the page of a matching section', async () => {
  await searchGuide('magnus');

  await pressControl(/Open “Formulas”/);

  expect(screen.getByRole('heading', { name: 'Cloud base' })).toBeOnTheScreen();
});
