import { OIDC_REDIRECT_URI } from '../constants/links';

/**
 * Android delivers the sign-in redirect as a deep link, which expo-auth-session consumes. When the
 * link starts the process, the PKCE verifier is lost and the user signs in again from the root.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!path.startsWith(OIDC_REDIRECT_URI)) return path;
  return initial ? '/' : null;
}
