import { z } from 'zod';

interface Bounds {
  min: number;
  max: number;
}

/** PostgreSQL stores neither a NUL character nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const NORMALIZED_INSTANT_LENGTH = '2027-01-09T21:50:00.000Z'.length;

const stringField = z.string().refine((text) => !UNSTORABLE_CHARACTER.test(text), {
  error: 'Invalid string: contains a NUL character or an unpaired surrogate',
});

const normalizeInstant = (instant: string) =>
  instant.length === NORMALIZED_INSTANT_LENGTH ? instant : new Date(instant).toISOString();

export const idField = stringField.min(1).max(200);
/** Normalized to millisecond precision, so that instants compare correctly as strings. */
export const instantField = z.iso.datetime({ abort: true }).overwrite(normalizeInstant);
export const dateField = z.iso.date();
export const monthField = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const timeOfDayField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const createIntegerField = ({ min, max }: Bounds) => z.int().min(min).max(max);
export const createDecimalField = ({ min, max }: Bounds) => z.number().min(min).max(max);

/** `maxLength` counts code points, as JSON Schema and the app's forms do. */
export const createTextField = (maxLength: number) =>
  stringField
    .refine((text) => text.length <= maxLength || [...text].length <= maxLength, {
      error: `Too long: expected at most ${maxLength} characters`,
    })
    .meta({ maxLength });
