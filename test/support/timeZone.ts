import { runInThisContext } from 'node:vm';

// A test's own `process.env` is a copy, which `Date` ignores.
const { env } = runInThisContext('process') as NodeJS.Process;
const originalTimeZone = env.TZ;

export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}

/** Call it in `afterAll`, because later test files share the process. */
export function restoreTimeZone() {
  env.TZ = originalTimeZone;
}
