export interface AppDataService {
  getVersion: () => string;
  clearImageCache: () => Promise<void>;
  /** Deletes exports, picked files and photos. The stores of `StorageService` are not affected. */
  deleteTemporaryFiles: () => Promise<void>;
}
