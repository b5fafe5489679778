/** A seeded linear congruential generator, so that sample records are the same on every run. */
export function createRandom(seed: number) {
  let state = seed;
  function getFraction() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }
  /** Both bounds are included. */
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    isChosen: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}

export type Random = ReturnType<typeof createRandom>;
