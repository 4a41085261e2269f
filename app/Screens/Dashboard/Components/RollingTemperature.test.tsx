import { screen } from '@testing-library/react-native';

import { renderScreen } from '@Dev/testing/renderScreen';

import { RollingTemperature } from './RollingTemperature';

it('disables system font scaling for the sign, the digits and the degree symbol', async () => {
  await renderScreen({ Dashboard: () => <RollingTemperature tempC={-20} /> }, { isTab: true });

  const texts = ['-', '4', '°'].map((text) => screen.getByText(text, { hidden: true }));

  expect(texts.map(({ props }) => props.allowFontScaling)).toEqual([false, false, false]);
});
