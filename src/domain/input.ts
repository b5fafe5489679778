import { recordLimits } from '../types/recordLimits';

/** One field's parsed `value`, or the message to show beside it. */
export type FieldResult<Value> = { value: Value; error?: never } | { value?: never; error: string };

export type FieldErrors = Record<string, string | undefined>;

/** A form's parsed `value`, or its messages by field name. */
export type FormResult<Value> =
  { value: Value; errors?: never } | { value?: never; errors: FieldErrors };

export interface NumberRule {
  label: string;
  min: number;
  max: number;
  /** Maximum number of fraction digits. The default is 0. */
  decimalCount?: number;
  unit?: string;
}

const THOUSANDS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+$/;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** NFKC leaves `。`, `、` and `・`, which Japanese keyboards produce in place of a decimal point. */
function normalizeNumberText(text: string): string {
  const normalized = text.normalize('NFKC').trim();
  if (THOUSANDS_PATTERN.test(normalized)) return normalized.replaceAll(',', '');
  return normalized.replace(/[。、,・]/g, '.');
}

/** Parses an optional number. Blank text gives `undefined`. */
export function parseNumber(text: string, rule: NumberRule): FieldResult<number | undefined> {
  const { label, min, max, decimalCount = 0, unit = '' } = rule;
  const normalized = normalizeNumberText(text);
  if (normalized === '') return { value: undefined };
  if (!DECIMAL_PATTERN.test(normalized)) return { error: `${label}は数字で入力してください` };

  const value = Number(normalized);
  if (Number(value.toFixed(decimalCount)) !== value) {
    const precision = decimalCount === 0 ? '整数' : `小数第${decimalCount}位まで`;
    return { error: `${label}は${precision}で入力してください` };
  }
  if (value < min || value > max) {
    return { error: `${label}は${min}〜${max}${unit}の範囲で入力してください` };
  }
  return { value };
}

export function parseRequiredNumber(text: string, rule: NumberRule): FieldResult<number> {
  const { value, error } = parseNumber(text, rule);
  return value === undefined ? { error: error ?? `${rule.label}を入力してください` } : { value };
}

const countCharacters = (text: string) => [...text].length;

// Control characters other than tab and line feed, and unpaired surrogates. PostgreSQL rejects some.
const UNSTORABLE_PATTERN = /[\0-\x08\x0B-\x1F\x7F\uD800-\uDFFF]/gu;

interface TextRule {
  label: string;
  maxLength: number;
  isRequired?: boolean;
}

/** Trims `text` and checks its length in code points. */
export function parseText(text: string, rule: TextRule): FieldResult<string> {
  const value = text.replace(UNSTORABLE_PATTERN, '').trim();
  if (rule.isRequired && value === '') return { error: `${rule.label}を入力してください` };
  const length = countCharacters(value);
  if (length > rule.maxLength) {
    return { error: `${rule.label}は${rule.maxLength}文字までです（いま${length}文字）` };
  }
  return { value };
}

export const parseNote = (text: string) =>
  parseText(text, { label: 'メモ', maxLength: recordLimits.noteLength });

/** Parses a short text, such as the name of a medicine, a food or a facility. */
export const parseLabel = (text: string, rule: Omit<TextRule, 'maxLength'>) =>
  parseText(text, { ...rule, maxLength: recordLimits.labelLength });

export const parsePastTime = (time: Date, now: Date): FieldResult<string> =>
  time > now ? { error: '未来の日時は記録できません' } : { value: time.toISOString() };

type FieldValues<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends FieldResult<infer Value> ? Value : never;
};

/** Combines field results into their values, or into their messages when any field has one. */
export function combineFields<Fields extends Record<string, FieldResult<unknown>>>(
  fields: Fields,
): FormResult<FieldValues<Fields>> {
  const entries = Object.entries(fields);
  const failures = entries.filter(([, field]) => field.error !== undefined);
  if (failures.length > 0) {
    return { errors: Object.fromEntries(failures.map(([name, field]) => [name, field.error])) };
  }
  const values = Object.fromEntries(entries.map(([name, field]) => [name, field.value]));
  return { value: values as FieldValues<Fields> };
}
