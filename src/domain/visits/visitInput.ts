import { HOUR_MS, addDays, toInstant, toLocalDate, type LocalDate } from '../dates';
import {
  combineFields,
  parseLabel,
  parseNote,
  parsePastTime,
  type FieldResult,
  type FormResult,
} from '../input';
import type { Content, Visit } from '../records';
import type { ReminderMinutes } from './visitReminder';

const DEFAULT_TIME_OF_DAY = '10:00';
const DEFAULT_LEAD_DAY_COUNT = 7;

export interface VisitInput extends Pick<Visit, 'status' | 'visitType' | 'facility'> {
  startAt: Date;
  department: string;
  purpose: string;
  notes: string;
  reminderMinutesBefore: ReminderMinutes | undefined;
  isCalendarEnabled: boolean;
}

/** Returns a time that is valid for `status`, on `date` if one is given. */
export function getDefaultStart(status: Visit['status'], now: Date, date?: LocalDate): Date {
  const today = toLocalDate(now);
  if (status === 'done') {
    const time = toInstant(date ?? today, DEFAULT_TIME_OF_DAY);
    return time < now ? time : now;
  }
  const time = toInstant(date ?? addDays(today, DEFAULT_LEAD_DAY_COUNT), DEFAULT_TIME_OF_DAY);
  return time > now ? time : new Date((Math.floor(now.getTime() / HOUR_MS) + 1) * HOUR_MS);
}

export const createVisitInput = (
  status: Visit['status'],
  now: Date,
  date?: LocalDate,
): VisitInput => ({
  status,
  startAt: getDefaultStart(status, now, date),
  visitType: 'consultation',
  facility: '',
  department: '',
  purpose: '',
  notes: '',
  reminderMinutesBefore: 1440,
  isCalendarEnabled: false,
});

export const toVisitInput = (visit: Visit, isCalendarEnabled: boolean): VisitInput => ({
  status: visit.status,
  startAt: new Date(visit.startAt),
  visitType: visit.visitType,
  facility: visit.facility,
  department: visit.department ?? '',
  purpose: visit.purpose ?? '',
  notes: visit.notes ?? '',
  reminderMinutesBefore: visit.reminderMinutesBefore,
  isCalendarEnabled,
});

const parseFutureTime = (time: Date, now: Date): FieldResult<string> =>
  time > now ? { value: time.toISOString() } : { error: 'これからの日時を選んでください' };

function parseStart({ status, startAt }: VisitInput, now: Date, storedStartAt?: string) {
  if (status === 'done') return parsePastTime(startAt, now);
  // An overdue visit can be edited without moving it.
  if (startAt.toISOString() === storedStartAt) return { value: storedStartAt };
  return parseFutureTime(startAt, now);
}

export type ParsedVisit = Omit<Content<Visit>, 'nextVisitId'> & { isCalendarEnabled: boolean };

/** `storedStartAt` is the time of the visit that is being edited. */
export function parseVisitInput(
  input: VisitInput,
  now: Date,
  storedStartAt?: string,
): FormResult<ParsedVisit> {
  return combineFields({
    status: { value: input.status },
    startAt: parseStart(input, now, storedStartAt),
    visitType: { value: input.visitType },
    facility: parseLabel(input.facility, { label: '医療機関', isRequired: true }),
    department: parseLabel(input.department, { label: '診療科' }),
    purpose: parseLabel(input.purpose, { label: '目的' }),
    notes: parseNote(input.notes),
    reminderMinutesBefore: { value: input.reminderMinutesBefore },
    isCalendarEnabled: { value: input.isCalendarEnabled },
  });
}
