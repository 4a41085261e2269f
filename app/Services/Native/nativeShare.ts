import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { CsvFile, ShareService } from '../ShareService';

async function shareCsvFile({ name, text }: CsvFile): Promise<void> {
  // The receiving app can read a file after the sheet closes, so the next export deletes it.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export function createNativeShare(): ShareService {
  return {
    shareText: async (message) => void (await Share.share({ message })),
    shareCsvFile,
  };
}
