import type { TextRecognitionService } from '@Services/TextRecognitionService';

const SAMPLE_TEXT = `12. Which cloud signals the strongest turbulence?
A. Stratus
B. Cumulonimbus
C. Cirrus`;

export interface FakeTextRecognition extends TextRecognitionService {
  /** The result of `recognizeText` for any image. */
  text: string;
}

export function createFakeTextRecognition(): FakeTextRecognition {
  const fake: FakeTextRecognition = { text: SAMPLE_TEXT, recognizeText: async () => fake.text };
  return fake;
}
