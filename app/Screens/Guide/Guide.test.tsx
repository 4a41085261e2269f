import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { getRequestedRoute, renderScreen } from '@Dev/testing/renderScreen';

import { Guide } from './Guide';

async function searchGuide(query) {
  await renderScreen({ Guide });
  await fireEvent.changeText(screen.getByLabelText('Search the Guide'), query);
}

it('labels search results as written by a model', async () => {
  await searchGuide('virga');

  expect(screen.getByText(/^An AI model wrote the Guide/)).toBeOnTheScreen();
});

it('opens the page of a result at its section', async () => {
  await searchGuide('magnus');

  await pressControl(/Formulas · Relative humidity/);

  expect(getRequestedRoute()).toEqual({
    name: 'GuidePage',
    params: { pageId: 'formulas', sectionId: 'humidity' },
  });
});

it.each([
  ['the definition of a term', 'dryline', 'Dryline: A boundary between moist and dry air'],
  ['a query without results', 'zeppelin', 'zeppelin'],
])('opens Ask AI with %s', async (_, query, expectedText) => {
  await searchGuide(query);

  await pressControl(/Ask AI/);

  expect(getRequestedRoute()).toEqual({
    name: 'AskAi',
    params: { text: expect.stringContaining(expectedText) },
  });
});
