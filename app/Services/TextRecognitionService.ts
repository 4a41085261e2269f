export interface TextRecognitionService {
  /** Runs on the device. Returns an empty string when the image has no text. */
  recognizeText: (imageUri: string) => Promise<string>;
}
