export type PdfTextResult = { text: string } | { failure: 'passwordProtected' | 'unreadable' };

/** A temporary copy of a file that the user chose. */
export interface PickedDocument {
  name: string;
  readBytes: () => Promise<Uint8Array>;
  /** Reads the text layer, which is empty in a scan. */
  extractPdfText: () => Promise<PdfTextResult>;
  deleteCopy: () => void;
}

export interface DocumentService {
  /** A file above `maxBytes` is not read. */
  pickDocument: (maxBytes: number) => Promise<PickedDocument | 'canceled' | 'tooLarge'>;
}
