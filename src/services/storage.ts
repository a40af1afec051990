/** The subset of async-storage 3 that the diary uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: all entries are written, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}
