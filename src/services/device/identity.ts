export interface IdentityProvider {
  /** The text of this provider's button on the sign-in screen. */
  label: string;
  /** Returns the credential for `POST /auth/signin`, or `undefined` when the user cancels. */
  requestCredential(): Promise<string | undefined>;
}

export interface TokenStorage {
  readToken(): Promise<string | undefined>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
