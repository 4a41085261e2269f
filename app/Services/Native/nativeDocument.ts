import type { DocumentService } from '../DocumentService';

export function createNativeDocument(): DocumentService {
  return {};
}
