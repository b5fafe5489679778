import type { ZodError } from 'zod';

const MAX_LISTED_ISSUE_COUNT = 10;

/** Returns one line that names each invalid field, such as `items.0.severity: Too big: …`. */
export const formatIssues = ({ issues }: ZodError) =>
  issues
    .slice(0, MAX_LISTED_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
