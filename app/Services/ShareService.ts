export interface CsvFile {
  /** Includes the extension, and no path separator. */
  name: string;
  text: string;
}

/** Opens the system's share sheet. Both methods resolve when the user cancels. */
export interface ShareService {
  shareText: (text: string) => Promise<void>;
  shareCsvFile: (file: CsvFile) => Promise<void>;
}
