import { recordLimits } from '../types/recordLimits';
import { formatMinutes } from './dateFormat';
import { combineFields, parseNumber, parsePastTime, parseText, type FormResult } from './input';
import type { Content, DiaryNote } from './records';

export const diaryCategoryLabels = { general: '日記', exercise: '運動', sleep: '睡眠' } as const;

export interface DiaryInput extends Pick<DiaryNote, 'category' | 'text'> {
  at: Date;
  hours: string;
  minutes: string;
}

export function toDiaryInput(note: DiaryNote | undefined, defaultTime: Date): DiaryInput {
  const totalMinutes = note?.minutes ?? 0;
  return {
    at: note ? new Date(note.at) : defaultTime,
    category: note?.category ?? 'general',
    text: note?.text ?? '',
    hours: totalMinutes >= 60 ? `${Math.floor(totalMinutes / 60)}` : '',
    minutes: totalMinutes % 60 > 0 ? `${totalMinutes % 60}` : '',
  };
}

export function parseDiaryInput(input: DiaryInput, now: Date): FormResult<Content<DiaryNote>> {
  const maxMinutes = recordLimits.diaryMinutes.max;
  const result = combineFields({
    at: parsePastTime(input.at, now),
    hours: parseNumber(input.hours, {
      label: '時間',
      min: 0,
      max: maxMinutes / 60,
      decimalCount: 1,
    }),
    minutes: parseNumber(input.minutes, { label: '分', min: 0, max: maxMinutes }),
    text: parseText(input.text, { label: '内容', maxLength: recordLimits.noteLength }),
  });
  if (result.errors) return result;

  const { at, text, hours = 0, minutes = 0 } = result.value;
  const totalMinutes = Math.round(hours * 60) + minutes;
  if (totalMinutes > maxMinutes) return { errors: { minutes: '長さは合わせて24時間までです' } };
  if (totalMinutes === 0 && text === '')
    return { errors: { text: '内容か長さを入力してください' } };
  return { value: { at, text, category: input.category, minutes: totalMinutes || undefined } };
}

/** `運動 30分` */
export const describeDiaryNote = ({ category, minutes }: DiaryNote) =>
  diaryCategoryLabels[category] + (minutes ? ` ${formatMinutes(minutes)}` : '');
