import { z } from 'zod';

interface Bounds {
  min: number;
  max: number;
}

export const idField = z.string().min(1).max(200);
export const instantField = z.iso.datetime();
export const dateField = z.iso.date();
export const monthField = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const timeOfDayField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const createIntegerField = ({ min, max }: Bounds) => z.int().min(min).max(max);
export const createDecimalField = ({ min, max }: Bounds) => z.number().min(min).max(max);

/** `maxLength` counts code points, as JSON Schema and the app's forms do. */
export const createTextField = (maxLength: number) =>
  z
    .string()
    .refine((text) => text.length <= maxLength || [...text].length <= maxLength, {
      error: `Too long: expected at most ${maxLength} characters`,
    })
    .meta({ maxLength });
