import { recordLimits } from '../../types/recordLimits';
import {
  combineFields,
  parseNote,
  parsePastTime,
  type FieldResult,
  type FormResult,
} from '../input';
import type { Content, Meal } from '../records';
import type { MealItem, MealSlot } from './meal';

/** A photo that is not saved yet. */
export interface NewPhoto {
  bytes: Uint8Array;
  previewUri: string;
}

export interface MealInput {
  at: Date;
  slot: MealSlot;
  /** The key of the meal's saved photo, or the photo that replaces it. */
  photo: string | NewPhoto | undefined;
  items: MealItem[];
  note: string;
}

export type ParsedMeal = Content<Meal> & { photoBytes: Uint8Array | undefined };

export const toMealInput = (
  meal: Meal | undefined,
  defaults: Pick<MealInput, 'at' | 'slot'>,
): MealInput => ({
  at: meal ? new Date(meal.at) : defaults.at,
  slot: meal?.slot ?? defaults.slot,
  photo: meal?.photoRemoteKey,
  items: meal?.items ?? [],
  note: meal?.note ?? '',
});

function parseItems({ items, photo, note }: MealInput): FieldResult<MealItem[]> {
  if (items.length === 0 && photo === undefined && note.trim() === '') {
    return { error: '写真、食べたもの、メモのどれかを入れてください' };
  }
  if (items.length > recordLimits.itemCount) {
    return { error: `1回の食事に記録できるのは${recordLimits.itemCount}品までです` };
  }
  return { value: items };
}

export function parseMealInput(input: MealInput, now: Date): FormResult<ParsedMeal> {
  const { photo } = input;
  return combineFields({
    at: parsePastTime(input.at, now),
    slot: { value: input.slot },
    photoRemoteKey: { value: typeof photo === 'string' ? photo : undefined },
    photoBytes: { value: typeof photo === 'object' ? photo.bytes : undefined },
    items: parseItems(input),
    note: parseNote(input.note),
  });
}
