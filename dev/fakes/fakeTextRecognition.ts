import type { TextRecognitionService } from '@Services/TextRecognitionService';

export type FakeTextRecognition = TextRecognitionService;

export function createFakeTextRecognition(): FakeTextRecognition {
  return {};
}
