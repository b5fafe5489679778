import { buildSearchIndex, searchCatalog } from './catalogSearch';

/** Each item is its name followed by its secondary keys. */
async function findNames(items: string[][], query: string) {
  const index = await buildSearchIndex(items, ([name = '', ...secondary]) => ({
    primary: [name],
    secondary,
  }));
  return searchCatalog(index, query).items.map(([name]) => name);
}

test.each([
  ['hiragana', 'ふぁぶらざいむ', 'ファブラザイム'],
  ['katakana for a hiragana name', 'ウドン', 'きつねうどん'],
  ['half-width katakana', 'ｶﾞﾗﾌｫﾙﾄﾞ', 'ガラフォルド'],
  ['full-width letters and digits', 'ｏｄ錠１０ＭＧ', 'ガスターOD錠10mg'],
  ['large kana for small kana', 'フアブラザイム', 'ファブラザイム'],
  ['a missing long-vowel mark', 'カロナル', 'カロナール'],
  ['a hyphen for a long-vowel mark', 'カロナ-ル', 'カロナール'],
  ['a vowel for a long-vowel mark', 'かろなある', 'カロナール'],
  ['a long-vowel mark for a vowel', 'ギョーザ', 'ぎょうざ'],
  ['no space for a space', 'アガルシダーゼベータ', 'アガルシダーゼ ベータ'],
  ['surrounding spaces', '　リリカ ', 'リリカ'],
  ['words in another order', 'サワイ　ロサルタン', 'ロサルタンカリウム錠「サワイ」'],
  ['a number directly after the name', 'カロナール500', 'カロナール錠500'],
])('a query in %s finds the item', async (_, query, name) => {
  expect(await findNames([[name], ['別の品目']], query)).toEqual([name]);
});

test('a secondary key finds the item', async () => {
  expect(await findNames([['テグレトール', 'カルバマゼピン']], 'かるば')).toEqual(['テグレトール']);
});

test('every word must match', async () => {
  expect(await findNames([['カロナール錠']], 'カロナール 細粒')).toEqual([]);
});

test('a number does not match the end of another number', async () => {
  const items = [['アムロジン錠2.5mg'], ['アムロジン錠5mg']];
  expect(await findNames(items, 'アムロジン 5')).toEqual(['アムロジン錠5mg']);
});

test('a word does not match across two keys', async () => {
  expect(await findNames([['アイ', 'カキ']], 'イカ')).toEqual([]);
});

test('a whole name ranks above a prefix, and a prefix above a substring', async () => {
  const items = [['サンド', '食パン'], ['あんパン'], ['ロール', 'パン類'], ['パン粉'], ['パン']];
  expect(await findNames(items, 'ぱん')).toEqual([
    'パン',
    'パン粉',
    'ロール',
    'あんパン',
    'サンド',
  ]);
});

test('equal matches keep the order of the catalog', async () => {
  expect(await findNames([['パン粉'], ['パンケーキ']], 'パン')).toEqual(['パン粉', 'パンケーキ']);
});

test.each(['', '　', 'ー', '()'])(
  'the query "%s" has no words and finds nothing',
  async (query) => {
    expect(await findNames([['カロナール']], query)).toEqual([]);
  },
);

describe('a large catalog', () => {
  const names = Array.from({ length: 1000 }, (_, index) => `錠${index}`);
  const getKeys = (name: string) => ({ primary: [name] });

  test('returns 30 items and counts every match', async () => {
    const { items, matchCount } = searchCatalog(await buildSearchIndex(names, getKeys), '錠');
    expect([items.length, matchCount]).toEqual([30, 1000]);
  });

  test('yields to the event loop while it is indexed', async () => {
    const yieldToEventLoop = jest.fn(async () => {});
    await buildSearchIndex(names, getKeys, yieldToEventLoop);
    expect(yieldToEventLoop).toHaveBeenCalledTimes(2);
  });
});
