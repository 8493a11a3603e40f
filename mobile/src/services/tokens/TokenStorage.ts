/** Protected storage for one value of under 2 KB. */
export interface TokenStorage {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  deleteValue(): Promise<void>;
}
