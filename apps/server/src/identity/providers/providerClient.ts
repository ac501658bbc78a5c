/** What it takes to revoke a user's consent at Apple. */
export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

/** From an ID token with a valid signature, issuer, audience and expiry. The caller checks `nonce`. */
export interface Authorization {
  subject: string;
  nonce: string;
  /** `null` unless the token proves that its subject owns the address. */
  provenEmail: string | null;
  grant?: AppleGrant;
}

/** The OpenID Connect authorization code flow of one provider. */
export interface ProviderClient {
  buildAuthorizationUrl(attempt: { state: string; nonce: string }): string;
  exchangeCode(authorizationCode: string): Promise<Authorization>;
}
