// The parameters of the Park-Miller generator (MINSTD).
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

export interface Random {
  /** From 0 up to, but excluding, 1. */
  getFraction(): number;
  /** Both bounds are included. */
  getInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** The same positive `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error('items is empty');
    }
    return item;
  }

  return {getFraction, getInteger, pickItem};
}
