import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, readStore, seedStore } from '@Dev/testing/seededServices';
import { personalLimitsStore } from '@Stores/personalLimitsStore';

import { PersonalLimits } from './PersonalLimits';

async function saveLimits(textsByLabel) {
  const services = createSeededServices();
  seedStore(services, personalLimitsStore, { day: { wind: 20 } });
  await renderScreen({ PersonalLimits }, { services });
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await pressControl('Save limits');
  return readStore(services, personalLimitsStore);
}

it('stores typed limits and removes an emptied one', async () => {
  const limits = await saveLimits({
    'Day ceiling': '2,500',
    'Night visibility': '1,5',
    'Day wind': '',
  });

  expect(limits).toEqual({ day: { ceiling: 2500 }, night: { visibility: 1.5 } });
});

it('keeps the stored limits when a field is out of range', async () => {
  const limits = await saveLimits({ 'Day ceiling': '25' });

  expect(screen.getByText('Enter a number from 100 to 20,000.')).toBeOnTheScreen();
  expect(limits.day).toEqual({ wind: 20 });
});
