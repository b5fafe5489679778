import { recordLimits } from '../../types/recordLimits';
import {
  combineFields,
  parseNote,
  parseNumber,
  parsePastTime,
  type FieldResult,
  type FormResult,
} from '../input';
import type { Content, SymptomEntry } from '../records';
import { findSymptom, PAIN_CRISIS_ID, type Symptom } from './symptomTypes';

export const triggerLabels = {
  exercise: '運動',
  heat: '暑さ',
  cold: '寒さ',
  fever: '発熱',
  stress: 'ストレス',
  fatigue: '疲れ',
  meal: '食事',
} as const;

export type Trigger = keyof typeof triggerLabels;

const moodLabels = ['とても悪い', '悪い', 'ふつう', 'よい', 'とてもよい'];

export const formatMood = (mood: number) => moodLabels[mood - 1] ?? '';

export interface SelectedSymptom {
  symptomTypeId: string;
  severity?: number;
}

export interface SymptomEntryInput {
  occurredAt: Date;
  items: SelectedSymptom[];
  symptomFree: boolean;
  mood: number | undefined;
  note: string;
  triggers: Trigger[];
  durationMinutes: string;
}

export const toSymptomEntryInput = (
  entry: SymptomEntry | undefined,
  defaultTime: Date,
): SymptomEntryInput => ({
  occurredAt: entry ? new Date(entry.occurredAt) : defaultTime,
  items: entry?.items ?? [],
  symptomFree: entry?.symptomFree ?? false,
  mood: entry?.mood,
  note: entry?.note ?? '',
  triggers: entry?.triggers ?? [],
  durationMinutes: entry?.durationMinutes?.toString() ?? '',
});

type RatedSymptom = SymptomEntry['items'][number];

const isRated = (item: SelectedSymptom): item is RatedSymptom => item.severity !== undefined;

function parseItems({ items, symptomFree, note }: SymptomEntryInput): FieldResult<RatedSymptom[]> {
  if (items.length === 0 && !symptomFree && note.trim() === '') {
    return { error: '症状を選ぶか、メモを入力してください' };
  }
  if (items.length > recordLimits.itemCount) {
    return { error: `一度に選べる症状は${recordLimits.itemCount}個までです` };
  }
  return items.every(isRated) ? { value: items } : { error: '選んだ症状の強さを選んでください' };
}

export function parseSymptomEntryInput(
  input: SymptomEntryInput,
  now: Date,
): FormResult<Content<SymptomEntry>> {
  const hasCrisis = input.items.some((item) => item.symptomTypeId === PAIN_CRISIS_ID);
  return combineFields({
    occurredAt: parsePastTime(input.occurredAt, now),
    items: parseItems(input),
    symptomFree: { value: input.symptomFree && input.items.length === 0 ? true : undefined },
    mood: { value: input.mood },
    note: parseNote(input.note),
    triggers: { value: hasCrisis && input.triggers.length > 0 ? input.triggers : undefined },
    durationMinutes: parseNumber(hasCrisis ? input.durationMinutes : '', {
      label: '続いた時間',
      unit: '分',
      ...recordLimits.crisisMinutes,
    }),
  });
}

/** `手足の痛み 6、頭痛 3`, or the kind of an entry without items. */
export function describeSymptomItems(
  entry: SymptomEntry,
  symptoms: readonly Symptom[],
  separator = '、',
): string {
  if (entry.items.length === 0) return entry.symptomFree ? '症状なし' : '症状のメモ';
  return entry.items
    .map(
      ({ symptomTypeId, severity }) => `${findSymptom(symptoms, symptomTypeId).label} ${severity}`,
    )
    .join(separator);
}

/** Whether the entry makes its day a recorded day. A text-only entry does not. */
export const isRatedEntry = (entry: SymptomEntry) => entry.items.length > 0 || !!entry.symptomFree;
