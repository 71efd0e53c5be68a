export interface KeyValueStorage {
  /** Null means that nothing is stored. A read that fails rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export class StorageInUse extends Error {}

/** A browser gives a page from another machine no storage lock, position or camera over plain HTTP. */
export class PageNeedsHttps extends Error {}
