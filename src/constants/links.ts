/** Must be registered for the app's client at the OpenID Connect issuer. */
export const OIDC_REDIRECT_URI = 'tsutae://oauth/callback';
