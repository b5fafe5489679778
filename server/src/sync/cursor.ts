// A cursor is the time at which the server stored a version, in microseconds since the Unix
// epoch. The API writes it as an ISO 8601 instant with six decimal places.

export const toCursor = (time: Date) => time.getTime() * 1000;

export function formatCursor(cursor: number): string {
  const microseconds = String(cursor % 1000).padStart(3, '0');
  return new Date(Math.floor(cursor / 1000)).toISOString().replace('Z', `${microseconds}Z`);
}

export function parseCursor(instant: string): number {
  const microseconds = instant.match(/\.\d{3}(\d{1,3})/)?.[1] ?? '';
  return toCursor(new Date(instant)) + Number(microseconds.padEnd(3, '0'));
}
