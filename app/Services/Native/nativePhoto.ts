import { File } from 'expo-file-system';
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoService } from '../PhotoService';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'] };

export function createNativePhoto(): PhotoService {
  return {
    pickPhoto: async (source) => {
      // The system's photo picker needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';

      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const uri = (await launchPicker(PICKER_OPTIONS)).assets?.[0]?.uri;
      return uri ? { uri, deleteCopy: () => new File(uri).delete() } : 'canceled';
    },
  };
}
