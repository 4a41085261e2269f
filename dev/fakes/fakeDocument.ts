import type { DocumentService, PdfTextResult } from '@Services/DocumentService';

const SAMPLE_TABLE = `Question,A,B,C,Answer,Explanation
Which cloud produces thunder?,Stratus,Cumulonimbus,Cirrus,B,Lightning needs a deep convective cloud.
Which cloud is made of ice crystals?,Cirrus,Stratus,Cumulus,A,
What does the code BR mean?,Broken,Blowing rain,Mist,,
What does the code GR mean?,Hail,,,A,`;

interface FakeFile {
  name: string;
  content?: string | Uint8Array;
  /** Replaces the size of `content`. */
  sizeBytes?: number;
  pdfResult?: PdfTextResult;
}

export interface FakeDocument extends DocumentService {
  /** The result of the next pick; null simulates a cancellation. */
  file: FakeFile | null;
  temporaryCopyCount: number;
}

export function createFakeDocument(): FakeDocument {
  const fake: FakeDocument = {
    file: { name: 'Clouds and codes.csv', content: SAMPLE_TABLE },
    temporaryCopyCount: 0,
    pickDocument: async (maxBytes) => {
      if (!fake.file) return 'canceled';
      const { name, content = '', sizeBytes, pdfResult } = fake.file;
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      if ((sizeBytes ?? bytes.length) > maxBytes) return 'tooLarge';

      fake.temporaryCopyCount += 1;
      return {
        name,
        readBytes: async () => bytes,
        extractPdfText: async () => pdfResult ?? { failure: 'unreadable' },
        deleteCopy: () => void (fake.temporaryCopyCount -= 1),
      };
    },
  };
  return fake;
}
