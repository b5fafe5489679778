import { recordLimits } from '../../types/recordLimits';
import { sortBy } from '../collections';
import { parseText, type FieldResult } from '../input';
import type { SymptomEntry, SymptomType } from '../records';

export const PAIN_CRISIS_ID = 'pain_crisis';

/** The labels are model-written. A built-in type's id is its code. */
const builtInSymptoms = [
  { id: 'limb_pain', label: '手足の痛み', clinicalTerm: '四肢末端痛', icon: 'hand-back-right' },
  { id: PAIN_CRISIS_ID, label: '痛みの発作', clinicalTerm: '疼痛発作', icon: 'lightning-bolt' },
  { id: 'hypohidrosis', label: '汗が出にくい', clinicalTerm: '発汗低下', icon: 'water-off' },
  {
    id: 'temperature_intolerance',
    label: '暑さ・寒さがつらい',
    clinicalTerm: '熱・寒冷不耐',
    icon: 'sun-snowflake-variant',
  },
  { id: 'abdominal_pain', label: 'おなかの痛み', clinicalTerm: '腹痛', icon: 'stomach' },
  { id: 'diarrhea', label: '下痢', clinicalTerm: '下痢', icon: 'toilet' },
  { id: 'fatigue', label: 'だるさ・疲れ', clinicalTerm: '倦怠感', icon: 'battery-low' },
  { id: 'tinnitus', label: '耳鳴り', clinicalTerm: '耳鳴', icon: 'ear-hearing' },
  { id: 'hearing_loss', label: '聞こえにくい', clinicalTerm: '聴力低下', icon: 'ear-hearing-off' },
  { id: 'dizziness', label: 'めまい', clinicalTerm: 'めまい', icon: 'head-sync' },
  { id: 'palpitations', label: '動悸', clinicalTerm: '動悸', icon: 'heart-pulse' },
  { id: 'shortness_of_breath', label: '息切れ', clinicalTerm: '息切れ', icon: 'lungs' },
  { id: 'angiokeratoma', label: '赤い発疹', clinicalTerm: '皮疹（被角血管腫）', icon: 'allergy' },
  { id: 'edema', label: 'むくみ', clinicalTerm: '浮腫', icon: 'foot-print' },
  { id: 'headache', label: '頭痛', clinicalTerm: '頭痛', icon: 'head-flash' },
  { id: 'low_mood', label: '気分の落ち込み', clinicalTerm: '抑うつ気分', icon: 'emoticon-sad' },
] as const;

const CUSTOM_ICON = 'tag-heart';

/** A built-in or custom symptom type, as screens and reports display it. */
export interface Symptom {
  id: string;
  label: string;
  icon: (typeof builtInSymptoms)[number]['icon'] | typeof CUSTOM_ICON;
  clinicalTerm?: string;
  isArchived?: boolean;
}

/** Returns the built-in symptoms in their fixed order, followed by `customTypes`. */
export const listSymptoms = (customTypes: readonly SymptomType[]): Symptom[] => [
  ...builtInSymptoms,
  ...sortBy(customTypes, (type) => type.labelJa).map((type): Symptom => ({
    id: type.id,
    label: type.labelJa,
    icon: CUSTOM_ICON,
    isArchived: type.archived,
  })),
];

/** An entry can be pulled before its custom type, so an unknown `id` gets a generic label. */
export const findSymptom = (symptoms: readonly Symptom[], id: string): Symptom =>
  symptoms.find((symptom) => symptom.id === id) ?? { id, label: 'その他の症状', icon: CUSTOM_ICON };

/** Moves the symptoms of `recentEntries`, which are newest first, to the front. */
export function orderByRecentUse(
  symptoms: readonly Symptom[],
  recentEntries: readonly SymptomEntry[],
) {
  const usedIds = recentEntries.flatMap((entry) => entry.items.map((item) => item.symptomTypeId));
  return sortBy(symptoms, ({ id }) => (usedIds.includes(id) ? usedIds.indexOf(id) : Infinity));
}

export function parseSymptomLabel(
  text: string,
  otherSymptoms: readonly Symptom[],
): FieldResult<string> {
  const result = parseText(text, {
    label: '症状の名前',
    maxLength: recordLimits.nameLength,
    isRequired: true,
  });
  const key = result.value?.normalize('NFKC');
  const duplicate = otherSymptoms.find((symptom) => symptom.label.normalize('NFKC') === key);
  if (!duplicate) return result;
  return {
    error: duplicate.isArchived
      ? '同じ名前の症状が、非表示の症状にあります'
      : '同じ名前の症状がすでにあります',
  };
}
