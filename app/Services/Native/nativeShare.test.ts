import { File } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';

import { buildQuiz } from '@Dev/testing/quizFixtures';
import { exportQuiz } from '@Utils/Learning/Quiz/exportQuiz';

import { createNativeShare } from './nativeShare';

const shareFile = jest.fn();
const shareMessage = jest.fn();

beforeAll(() => {
  globalThis.expo.modules.ExpoSharing = { shareAsync: shareFile };
  NativeModules.ShareModule = { share: async ({ message }) => shareMessage('android', message) };
  NativeModules.ActionSheetManager = {
    showShareActionSheetWithOptions: ({ message }, _onFailure, onClose) => {
      shareMessage('ios', message);
      onClose(false);
    },
  };
});

it("passes text to the platform's share sheet", async () => {
  await createNativeShare().shareText('Tornado Warning');

  expect(shareMessage).toHaveBeenCalledWith(Platform.OS, 'Tornado Warning');
});

it('shares an exported quiz as a CSV file that outlives the sheet', async () => {
  const csvFile = exportQuiz(buildQuiz({ title: 'Fog / mist' }));

  await createNativeShare().shareCsvFile(csvFile);

  const [uri, options] = shareFile.mock.lastCall;
  expect(uri).toMatch(/\/cache\/exports\/[^/]+\.csv$/);
  expect(options.mimeType).toBe('text/csv');
  expect([...new File(uri).bytesSync()]).toEqual([...new TextEncoder().encode(csvFile.text)]);
});

it('deletes the previous export', async () => {
  const share = createNativeShare();
  await share.shareCsvFile({ name: 'first.csv', text: 'a' });
  const [firstUri] = shareFile.mock.lastCall;

  await share.shareCsvFile({ name: 'second.csv', text: 'b' });

  expect(new File(firstUri).exists).toBe(false);
});
