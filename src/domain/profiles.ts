import { recordLimits } from '../types/recordLimits';
import { combineFields, parseNumber, parseText, type FormResult } from './input';
import type { Content, Profile } from './records';

export const sexLabels = { female: '女性', male: '男性', other: 'その他' } as const;
export const relationLabels = {
  self: '本人',
  child: '子ども',
  parent: '親',
  spouse: '配偶者',
  other: 'その他',
} as const;
export const diagnosedLabels = { yes: '診断あり', no: '診断なし', unknown: 'わからない' } as const;

const SELF_REFERENCE_PATTERN = /^(自分|じぶん|本人|私|わたし|僕|ぼく|俺|self|me)$/i;
const HONORIFIC_PATTERN = /(さん|ちゃん|くん|君|さま|様)$/;

/** Appends `さん` unless the name refers to the user or already ends with an honorific. */
export function addHonorific(displayName: string, separator = ''): string {
  const name = displayName.normalize('NFKC');
  const isComplete = SELF_REFERENCE_PATTERN.test(name) || HONORIFIC_PATTERN.test(name);
  return isComplete ? displayName : `${displayName}${separator}さん`;
}

export interface ProfileInput extends Pick<
  Profile,
  'displayName' | 'sex' | 'relation' | 'diagnosed'
> {
  birthYear: string;
}

export type ProfileContent = Omit<Content<Profile>, 'createdAt'>;

export function parseProfileInput(input: ProfileInput, now: Date): FormResult<ProfileContent> {
  return combineFields({
    displayName: parseText(input.displayName, {
      label: '名前',
      maxLength: recordLimits.nameLength,
      isRequired: true,
    }),
    birthYear: parseNumber(input.birthYear, {
      label: '生まれた年',
      min: recordLimits.birthYear.min,
      max: now.getFullYear(),
      unit: '年',
    }),
    sex: { value: input.sex },
    relation: { value: input.relation },
    diagnosed: { value: input.diagnosed },
  });
}

/** `本人・1981年生まれ・女性` */
export const describeProfile = ({ relation, birthYear, sex }: Profile) =>
  [relationLabels[relation], birthYear && `${birthYear}年生まれ`, sex && sexLabels[sex]]
    .filter(Boolean)
    .join('・');
