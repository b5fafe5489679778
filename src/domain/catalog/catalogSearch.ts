import { groupBy, sortBy, splitIntoChunks } from '../collections';
import { getQuerySpellings, toSearchKey } from './searchKey';

export interface SearchKeys {
  /** The item's name and its reading. */
  primary: readonly string[];
  /** Aliases, ingredients and the like. They rank below the same match in `primary`. */
  secondary?: readonly string[];
}

/** Each `text` holds the item's keys, each enclosed by the delimiter of its kind. */
export type SearchIndex<Item> = readonly { item: Item; text: string }[];

interface SearchResult<Item> {
  /** The best matches, best first. */
  items: Item[];
  matchCount: number;
}

const PRIMARY = '\n';
const SECONDARY = '\t';
const CHUNK_SIZE = 400;
const MAX_RESULT_COUNT = 30;

const joinKeys = (keys: readonly string[], delimiter: string) =>
  delimiter + keys.map(toSearchKey).join(delimiter) + delimiter;

/** Indexes `items` in chunks, and awaits `yieldToEventLoop` between them. */
export async function buildSearchIndex<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => SearchKeys,
  yieldToEventLoop?: () => Promise<unknown>,
): Promise<SearchIndex<Item>> {
  const index: { item: Item; text: string }[] = [];
  for (const chunk of splitIntoChunks(items, CHUNK_SIZE)) {
    if (index.length > 0) await yieldToEventLoop?.();
    for (const item of chunk) {
      const { primary, secondary = [] } = getKeys(item);
      index.push({ item, text: joinKeys(primary, PRIMARY) + joinKeys(secondary, SECONDARY) });
    }
  }
  return index;
}

/** Returns the function that ranks an entry's text which contains every word. Lower is better. */
function createRanking(words: readonly string[]) {
  const phrase = words.join('');
  const [firstWord = ''] = words;
  const primaryStart = PRIMARY + firstWord;
  const secondaryStart = SECONDARY + firstWord;
  const patterns = [
    PRIMARY + phrase + PRIMARY,
    SECONDARY + phrase + SECONDARY,
    PRIMARY + phrase,
    primaryStart,
    secondaryStart,
  ];
  return (text: string) => {
    if (text.includes(primaryStart) || text.includes(secondaryStart)) {
      return patterns.findIndex((pattern) => text.includes(pattern));
    }
    const isInPrimaryKey = text.indexOf(firstWord) < text.indexOf(SECONDARY);
    return patterns.length + (isInPrimaryKey ? 0 : 1);
  };
}

function searchWords<Item>(index: SearchIndex<Item>, words: readonly string[]): SearchResult<Item> {
  const matches = words.reduce(
    (entries, word) => entries.filter(({ text }) => text.includes(word)),
    words.length > 0 ? index : [],
  );
  const getRank = createRanking(words);
  const itemsByRank = groupBy(matches, ({ text }) => getRank(text));
  const items = sortBy(itemsByRank, ([rank]) => rank)
    .flatMap(([, entries]) => entries.slice(0, MAX_RESULT_COUNT))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ item }) => item);
  return { items, matchCount: matches.length };
}

/**
 * Finds the items that contain every word of `query`. A whole key ranks first, then the start of
 * a key, then any part of one. Equal matches keep the order of the catalog.
 */
export function searchCatalog<Item>(index: SearchIndex<Item>, query: string): SearchResult<Item> {
  for (const words of getQuerySpellings(query)) {
    const result = searchWords(index, words);
    if (result.matchCount > 0) return result;
  }
  return { items: [], matchCount: 0 };
}
