import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { TextRecognitionService } from '../TextRecognitionService';

export function createNativeTextRecognition(): TextRecognitionService {
  return { recognizeText: async (imageUri) => (await TextRecognition.recognize(imageUri)).text };
}
