export interface TokenStorage {
  /** Resolves to `null` when no session token is stored. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
