import type { PhotoService } from '@Services/PhotoService';

export type FakePhoto = PhotoService;

export function createFakePhoto(): FakePhoto {
  return {};
}
