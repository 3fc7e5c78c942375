export interface TokenStorage {
  /** Resolves with null when no token is stored. Rejects while the keychain is unavailable. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}
