export type TextRecognitionService = object;
