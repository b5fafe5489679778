import type { LocalDate } from '../../src/domain/dates';
import { toMealItem } from '../../src/domain/meals/food';
import type { MealItem, MealSlot } from '../../src/domain/meals/meal';
import type { Draft, Meal } from '../../src/domain/records';
import { loadFoods } from '../../src/services/meals/foodCatalog';
import { createRandom, type Random } from './random';
import { PARENT_ID, toSampleTime, type SamplePeriod } from './samplePeriod';

interface SlotHabit {
  slot: MealSlot;
  timeOfDay: string;
  probability: number;
  menus: string[][];
}

const usualBreakfast = ['ごはん', 'みそ汁', '納豆'];

const habits: SlotHabit[] = [
  {
    slot: 'breakfast',
    timeOfDay: '07:10',
    probability: 0.95,
    menus: [
      usualBreakfast,
      ['ごはん', 'みそ汁', '焼き鮭', '卵焼き'],
      ['バタートースト', '目玉焼き', 'カフェオレ'],
      ['チーズトースト', 'ヨーグルト（無糖）', 'バナナ', 'コーヒー'],
    ],
  },
  {
    slot: 'lunch',
    timeOfDay: '12:10',
    probability: 0.95,
    menus: [
      ['きつねうどん', 'みかん'],
      ['おにぎり（鮭）', 'おにぎり（昆布）', 'サラダチキン', '緑茶'],
      ['ミックスサンド', 'コーンスープ', 'カフェラテ'],
      ['親子丼', '白菜の浅漬け'],
      ['和風きのこパスタ', 'サラダ'],
      ['幕の内弁当', 'ほうじ茶'],
    ],
  },
  {
    slot: 'snack',
    timeOfDay: '15:00',
    probability: 0.5,
    menus: [['クッキー', '紅茶'], ['どら焼き', '緑茶'], ['りんご'], ['プリン']],
  },
  {
    slot: 'dinner',
    timeOfDay: '18:40',
    probability: 0.88,
    menus: [
      ['ごはん', '豚のしょうが焼き', '千切りキャベツ', 'なめこのみそ汁', '冷ややっこ'],
      ['ごはん', 'さばの塩焼き', 'かぼちゃの煮物', '豚汁'],
      ['カレーライス', 'サラダ', 'ごまドレッシング'],
      ['ごはん', 'ハンバーグ', 'ポテトサラダ', 'コンソメスープ'],
      ['ごはん', '寄せ鍋', 'ひじきの煮物'],
      ['ごはん', '肉じゃが', 'ほうれん草のごま和え', 'かき玉汁'],
    ],
  },
];

/** Returns one serving of the catalog's food named `nameJa`. */
export function createCatalogItem(nameJa: string): MealItem {
  const food = loadFoods().find((candidate) => candidate.nameJa === nameJa);
  if (!food) throw new Error(`The food catalog has no entry with nameJa "${nameJa}"`);
  return toMealItem(food);
}

/** Returns a meal of the sample parent. `menu` lists names from the food catalog. */
export const createSampleMeal = (
  date: LocalDate,
  timeOfDay: string,
  slot: MealSlot,
  menu: readonly string[],
): Draft<Meal> => ({
  entityType: 'meal',
  id: `${PARENT_ID}-${slot}-${date}`,
  profileId: PARENT_ID,
  at: toSampleTime(date, timeOfDay),
  slot,
  items: menu.map(createCatalogItem),
});

function createDayMeals(date: LocalDate, period: SamplePeriod, random: Random): Draft<Meal>[] {
  if (date !== period.today && !random.isChosen(0.7)) return [];
  return habits.flatMap(({ slot, timeOfDay, probability, menus }) => {
    if (date === period.today && slot === 'breakfast') {
      return [createSampleMeal(date, '07:30', slot, usualBreakfast)];
    }
    if (slot === 'dinner' && period.isCrisisDate(date)) {
      const note = '痛みで食欲がなく、おかゆだけ。';
      return [{ ...createSampleMeal(date, '20:30', slot, ['おかゆ', '梅干し']), note }];
    }
    if (!random.isChosen(probability)) return [];
    const meal = createSampleMeal(date, timeOfDay, slot, random.pickItem(menus));
    return [{ ...meal, at: toSampleTime(date, timeOfDay, 5 * random.getInteger(0, 9)) }];
  });
}

export function createMealSamples(period: SamplePeriod): Draft[] {
  const random = createRandom(37);
  // Generating the newest day first makes recent records the same for every `dayCount`.
  return [...period.dates].reverse().flatMap((date) => createDayMeals(date, period, random));
}
