/** Protected storage for one value: the session token with its cached profile, under 2 KB. */
export interface TokenStorage {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  deleteValue(): Promise<void>;
}
