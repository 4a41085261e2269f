export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  getKeys: () => string[];
  clearItems: () => void;
}

export interface StorageService {
  /** What the user created or chose. Included in the system's cloud backup. */
  userData: KeyValueStorage;
  /** Values derived from the device's position. Never backed up; the system can purge them. */
  location: KeyValueStorage;
  /** Server responses. Never backed up; the system can purge them. */
  cache: KeyValueStorage;
}
