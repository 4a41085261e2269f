import { NavigationContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { TextField } from '@Components/Forms/TextField';
import { Notice } from '@Components/Notice';
import { AppProviders } from '@Contexts/AppProviders';
import { createSeededServices } from '@Dev/testing/seededServices';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announceMock.mockClear());

it.each([
  ['a warning', () => <Notice message="Offline" />, ['Offline']],
  ['an error', () => <Notice hue="red" message="Failed" />, ['Failed']],
  ['a field error', () => <TextField label="Name" errorMessage="Too long" />, ['Too long']],
  [
    'a repeated warning',
    () => (
      <>
        <Notice message="Offline" />
        <Notice message="Offline" />
      </>
    ),
    ['Offline'],
  ],
  ['an informational notice', () => <Notice hue="blue" message="Hint" />, []],
  [
    'a warning on an unfocused screen',
    () => (
      <NavigationContext value={{ isFocused: () => false }}>
        <Notice message="Offline" />
      </NavigationContext>
    ),
    [],
  ],
])('makes the expected announcements for %s', async (_, Content, expectedIosMessages) => {
  await render(
    <AppProviders services={createSeededServices()}>
      <Content />
    </AppProviders>,
  );

  expect(announceMock.mock.calls.map(([message]) => message)).toEqual(
    Platform.OS === 'ios' ? expectedIosMessages : [],
  );
});
