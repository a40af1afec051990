const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export type Random = ReturnType<typeof createRandom>;

/** A seeded Lehmer generator, so that a sample log is reproducible. */
export function createRandom(seed: number) {
  let state = (seed % (MODULUS - 1)) + 1;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  const pickItem = <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item;
  return { getFraction, getInteger, pickItem };
}
