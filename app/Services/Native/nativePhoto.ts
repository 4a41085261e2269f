import type { PhotoService } from '../PhotoService';

export function createNativePhoto(): PhotoService {
  return {};
}
