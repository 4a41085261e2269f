import { screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { renderScreen } from '@Dev/testing/renderScreen';
import theoryPages from '@Locales/en/guide/theoryPages.json';
import { QuizRun } from '@Screens/QuizRun/QuizRun';

import { GuidePage } from './GuidePage';

it.each(Object.keys(theoryPages))('shows a labeled diagram on the %s page', async (pageId) => {
  await renderScreen({ GuidePage }, { params: { pageId } });

  expect(screen.getAllByRole('img')[0]).toHaveAccessibleName();
});

it('opens the practice quiz of the page', async () => {
  await renderScreen({ GuidePage, QuizRun }, { params: { pageId: 'fronts' } });

  await pressControl('Practice quiz');

  expect(screen.getByText('What is a maritime tropical air mass like?')).toBeOnTheScreen();
});
