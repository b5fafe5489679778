import { z } from 'zod';
import {
  createDecimalField,
  createIntegerField,
  createTextField,
  dateField,
  idField,
  instantField,
  monthField,
  timeOfDayField,
} from './fields.js';
import { recordLimits as limits } from './limits.js';

const accountFields = { id: idField, updatedAt: instantField, deleted: z.literal(false) };
const profileFields = { ...accountFields, profileId: idField };
const timeSeriesFields = { ...profileFields, partitionMonth: monthField };

const DAY_MS = 24 * 60 * 60 * 1000;
const countDays = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

const name = createTextField(limits.nameLength).min(1);
const label = createTextField(limits.labelLength);
const note = createTextField(limits.noteLength);
const unit = createTextField(limits.unitLength);
const dosePerTake = createDecimalField(limits.dosePerTake);
const nutrientG = createDecimalField(limits.nutrientG).optional();

const profile = z
  .object({
    entityType: z.literal('profile'),
    ...accountFields,
    displayName: name,
    birthYear: createIntegerField(limits.birthYear).optional(),
    sex: z.enum(['female', 'male', 'other']).optional(),
    relation: z.enum(['self', 'child', 'parent', 'spouse', 'other']),
    diagnosed: z.enum(['yes', 'no', 'unknown']),
    createdAt: instantField,
  })
  .meta({ id: 'Profile' });

const symptomType = z
  .object({
    entityType: z.literal('symptomType'),
    ...accountFields,
    code: idField,
    labelJa: name,
    builtIn: z.literal(false),
    archived: z.boolean().optional(),
  })
  .meta({ id: 'SymptomType' });

const symptomEntry = z
  .object({
    entityType: z.literal('symptomEntry'),
    ...timeSeriesFields,
    occurredAt: instantField,
    items: z
      .array(z.object({ symptomTypeId: idField, severity: createIntegerField(limits.severity) }))
      .max(limits.itemCount)
      .default([]),
    symptomFree: z.boolean().optional(),
    mood: createIntegerField(limits.mood).optional(),
    note: note.optional(),
    triggers: z
      .array(z.enum(['exercise', 'heat', 'cold', 'fever', 'stress', 'fatigue', 'meal']))
      .max(limits.itemCount)
      .optional(),
    durationMinutes: createIntegerField(limits.crisisMinutes).optional(),
  })
  .refine(({ items, symptomFree, note }) => items.length > 0 || symptomFree || note?.trim(), {
    path: ['items'],
    error: 'expected at least one item, symptomFree or a note',
  })
  .meta({ id: 'SymptomEntry' });

const diaryNote = z
  .object({
    entityType: z.literal('diaryNote'),
    ...timeSeriesFields,
    at: instantField,
    category: z.enum(['exercise', 'sleep', 'general']),
    minutes: createIntegerField(limits.diaryMinutes).optional(),
    text: note,
  })
  .meta({ id: 'DiaryNote' });

const medication = z
  .object({
    entityType: z.literal('medication'),
    ...profileFields,
    name: label.min(1),
    drugCode: idField.optional(),
    strength: label.optional(),
    dosePerTake,
    unit,
    route: z.enum(['oral', 'injection', 'infusion', 'topical', 'other']),
    source: z.enum(['scan', 'database', 'manual']),
    otc: z.boolean(),
    prescriber: label.optional(),
    dispensedOn: dateField.optional(),
    startDate: dateField,
    startDateUnknown: z
      .boolean()
      .optional()
      .describe('`startDate` is only when the medicine was registered or dispensed.'),
    endDate: dateField.optional(),
    alarmOn: z.boolean(),
  })
  .meta({ id: 'Medication' });

const doseSchedule = z
  .object({
    entityType: z.literal('doseSchedule'),
    ...profileFields,
    medicationId: idField,
    times: z.array(z.object({ timeOfDay: timeOfDayField, dosePerTake })).max(limits.doseTimeCount),
    dosePerTake: dosePerTake.optional().describe('The amount of a version without `times`.'),
    unit: unit.optional().describe('The unit of the amounts of this version.'),
    daysOfWeek: z.int().min(1).max(127).optional().describe('Bitmask; bit 0 is Sunday.'),
    intervalDays: createIntegerField(limits.intervalDays).optional(),
    anchorDate: dateField,
    activeFrom: instantField,
    utcOffsetMinutes: z
      .int()
      .min(-720)
      .max(840)
      .optional()
      .describe('UTC offset of the phone at `activeFrom`.'),
  })
  .meta({ id: 'DoseSchedule' });

const doseLog = z
  .object({
    entityType: z.literal('doseLog'),
    ...timeSeriesFields,
    medicationId: idField,
    status: z.enum(['pending', 'taken', 'skipped', 'missed']),
    scheduledAt: instantField.optional(),
    rescheduledAt: instantField.optional(),
    takenAt: instantField.optional(),
    actedAt: instantField.optional(),
    dosePerTake: dosePerTake.optional(),
    unit: unit.optional(),
    note: note.optional(),
  })
  .meta({ id: 'DoseLog' });

const mealItem = z.object({
  foodItemId: idField.optional(),
  label: label.min(1),
  multiplier: createDecimalField(limits.multiplier),
  kcal: createDecimalField(limits.kcal).optional(),
  carbG: nutrientG,
  proteinG: nutrientG,
  fatG: nutrientG,
  saltG: nutrientG,
});

const meal = z
  .object({
    entityType: z.literal('meal'),
    ...timeSeriesFields,
    at: instantField,
    slot: z.enum(['breakfast', 'lunch', 'dinner', 'snack']),
    photoRemoteKey: idField.optional(),
    items: z.array(mealItem).max(limits.itemCount).default([]),
    note: note.optional(),
  })
  .meta({ id: 'Meal' });

const visit = z
  .object({
    entityType: z.literal('visit'),
    ...profileFields,
    facility: label.min(1),
    department: label.optional(),
    startAt: instantField,
    visitType: z.enum(['consultation', 'infusion', 'examination', 'other']),
    purpose: label.optional(),
    status: z.enum(['planned', 'done', 'cancelled']),
    reminderMinutesBefore: z
      .union([z.literal(0), z.literal(60), z.literal(1440), z.literal(2880)])
      .optional(),
    notes: note.optional(),
    nextVisitId: idField.optional(),
  })
  .meta({ id: 'Visit' });

const vitalReading = z
  .object({
    entityType: z.literal('vitalReading'),
    ...timeSeriesFields,
    at: instantField,
    systolic: createIntegerField(limits.systolic).optional(),
    diastolic: createIntegerField(limits.diastolic).optional(),
    pulse: createIntegerField(limits.pulse).optional(),
    temperatureC: createDecimalField(limits.temperatureC).optional(),
    weightKg: createDecimalField(limits.weightKg).optional(),
  })
  .refine(({ systolic, diastolic }) => (systolic === undefined) === (diastolic === undefined), {
    error: 'expected systolic and diastolic together',
  })
  .refine(({ systolic, diastolic }) => !systolic || !diastolic || systolic > diastolic, {
    error: 'expected systolic to be greater than diastolic',
  })
  .refine(
    ({ systolic, diastolic, pulse, temperatureC, weightKg }) =>
      [systolic, diastolic, pulse, temperatureC, weightKg].some((value) => value !== undefined),
    { error: 'expected at least one of systolic, diastolic, pulse, temperatureC and weightKg' },
  )
  .meta({ id: 'VitalReading' });

const report = z
  .object({
    entityType: z.literal('report'),
    ...profileFields,
    from: dateField,
    to: dateField,
    sections: z
      .array(z.enum(['symptoms', 'medicines', 'vitals', 'meals', 'visits']))
      .max(limits.itemCount),
    questions: z.array(createTextField(limits.questionLength)).max(limits.questionCount).optional(),
    includesDiagnosis: z.boolean().optional(),
    includesAllVitals: z.boolean().optional(),
    includesNotes: z.boolean().optional(),
    createdAt: instantField,
  })
  .refine(({ from, to }) => from <= to && countDays(from, to) <= limits.reportDayCount, {
    path: ['to'],
    error: `expected a range of 1 to ${limits.reportDayCount} days`,
  })
  .meta({ id: 'Report' });

export const liveRecordSchema = z.discriminatedUnion('entityType', [
  profile,
  symptomType,
  symptomEntry,
  diaryNote,
  medication,
  doseSchedule,
  doseLog,
  meal,
  visit,
  vitalReading,
  report,
]);

export const tombstoneSchema = z
  .object({
    entityType: z.enum(liveRecordSchema.options.map((schema) => schema.shape.entityType.value)),
    id: idField,
    profileId: idField.optional(),
    partitionMonth: monthField.optional(),
    updatedAt: instantField,
    deleted: z.literal(true),
  })
  .meta({ id: 'Tombstone' });

export const syncRecordSchema = z
  .union([liveRecordSchema, tombstoneSchema])
  .meta({ id: 'SyncRecord' });

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
