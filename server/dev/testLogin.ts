import { createHash } from 'node:crypto';
import type { VerifyCredential } from '../src/auth/oidcVerifier.js';

/** The limit of OpenID Connect. The index on `auth_subject` rejects much longer values. */
const MAX_SUBJECT_LENGTH = 255;

/** Takes any credential as the subject, or its digest when it is too long to be one. */
export const acceptAnyCredential: VerifyCredential = (credential) =>
  Promise.resolve(
    credential.length <= MAX_SUBJECT_LENGTH
      ? credential
      : createHash('sha256').update(credential).digest('hex'),
  );
