import type { PhotoService } from '@Services/PhotoService';

export interface FakePhoto extends PhotoService {
  outcome: 'picked' | 'canceled' | 'denied';
  temporaryCopyCount: number;
}

export function createFakePhoto(): FakePhoto {
  const fake: FakePhoto = {
    outcome: 'picked',
    temporaryCopyCount: 0,
    pickPhoto: async (source) => {
      if (fake.outcome !== 'picked') return fake.outcome;
      fake.temporaryCopyCount += 1;
      return {
        uri: `file:///cache/${source}.jpg`,
        deleteCopy: () => void (fake.temporaryCopyCount -= 1),
      };
    },
  };
  return fake;
}
