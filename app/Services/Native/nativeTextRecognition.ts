import type { TextRecognitionService } from '../TextRecognitionService';

export function createNativeTextRecognition(): TextRecognitionService {
  return {};
}
