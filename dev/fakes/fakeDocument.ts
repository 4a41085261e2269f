import type { DocumentService } from '@Services/DocumentService';

export type FakeDocument = DocumentService;

export function createFakeDocument(): FakeDocument {
  return {};
}
