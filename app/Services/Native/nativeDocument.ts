import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { extractTextWithInfo } from 'expo-pdf-text-extract';
import { Platform } from 'react-native';

import type { DocumentService, PdfTextResult } from '../DocumentService';

// The PDF library does not decode percent escapes on Android, so the copy has a fixed ASCII name.
const COPY_FILE_NAME = 'import';

async function pickFile(): Promise<DocumentPickerResponse | null> {
  try {
    return (await pick())[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** The copy is the only file in a new directory. */
async function copyToCache(uri: string): Promise<File> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  return new File(copy.localUri);
}

async function extractPdfText(file: File): Promise<PdfTextResult> {
  const { success, text, passwordRequired } = await extractTextWithInfo(file.uri);
  if (success) return { text };
  return { failure: passwordRequired ? 'passwordProtected' : 'unreadable' };
}

export function createNativeDocument(): DocumentService {
  return {
    pickDocument: async (maxBytes) => {
      const picked = await pickFile();
      if (!picked) return 'canceled';
      if ((picked.size ?? 0) > maxBytes) {
        // The iOS picker returns a temporary copy. On Android the URI is the user's own file.
        if (Platform.OS === 'ios') new File(picked.uri).delete();
        return 'tooLarge';
      }

      const file = await copyToCache(picked.uri);
      const deleteCopy = (): void => file.parentDirectory.delete();
      // Some Android document providers report no size.
      if (file.size > maxBytes) {
        deleteCopy();
        return 'tooLarge';
      }
      return {
        name: picked.name ?? '',
        readBytes: () => file.bytes(),
        extractPdfText: () => extractPdfText(file),
        deleteCopy,
      };
    },
  };
}
