import type { CsvFile, ShareService } from '@Services/ShareService';

export interface FakeShare extends ShareService {
  sharedTexts: string[];
  sharedFiles: CsvFile[];
}

export function createFakeShare(): FakeShare {
  const fake: FakeShare = {
    sharedTexts: [],
    sharedFiles: [],
    shareText: async (text) => void fake.sharedTexts.push(text),
    shareCsvFile: async (file) => void fake.sharedFiles.push(file),
  };
  return fake;
}
