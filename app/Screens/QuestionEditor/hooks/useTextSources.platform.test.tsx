/** Reads photos through the real adapters and libraries. Only the native modules are faked. */

import { act, renderHook } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';

import { ServicesContext } from '@Contexts/ServicesContext';
import { createNativePhoto } from '@Services/Native/nativePhoto';
import { createNativeTextRecognition } from '@Services/Native/nativeTextRecognition';

import { useTextSources } from './useTextSources';

const PHOTO_TEXT = 'What does BR mean?';

const imagePicker = {
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
};
const recognize = jest.fn();

/** The content of the file is the text that `recognize` returns. */
async function writePhoto() {
  const file = new File(Paths.cache, 'photo.jpg');
  file.writeSync(PHOTO_TEXT);
  return { canceled: false, assets: [{ uri: file.uri }] };
}

async function readSource(source) {
  const onText = jest.fn();
  const services = { photo: createNativePhoto(), textRecognition: createNativeTextRecognition() };
  const { result } = await renderHook(() => useTextSources({ onText, onQuestions: jest.fn() }), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => result.current.readSource(source));
  return { text: onText.mock.lastCall?.[0], failure: result.current.error?.failure };
}

beforeAll(() => {
  globalThis.expo.modules.ExponentImagePicker = imagePicker;
  NativeModules.TextRecognition = { recognize };
});

beforeEach(() => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchCameraAsync.mockImplementation(writePhoto);
  imagePicker.launchImageLibraryAsync.mockImplementation(writePhoto);
  recognize.mockImplementation(async (uri) => ({ text: new File(uri).textSync(), blocks: [] }));
});

it('recognizes the text of a camera photo and deletes the photo', async () => {
  expect(await readSource('camera')).toEqual({ text: PHOTO_TEXT });
  expect(Paths.cache.list()).toEqual([]);
});

it('deletes the photo when recognition fails', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));

  expect(await readSource('camera')).toEqual({ failure: 'unreadable' });
  expect(Paths.cache.list()).toEqual([]);
});

it('reports nothing when the camera is canceled', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await readSource('camera')).toEqual({});
});

it.each([
  ['camera', { failure: 'denied' }],
  ['library', { text: PHOTO_TEXT }],
])('without the camera permission, the %s gives %j', async (source, expectedResult) => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await readSource(source)).toEqual(expectedResult);
});
