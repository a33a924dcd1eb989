export interface Random {
  getNumber(min: number, max: number): number;
  getItem<Item>(items: readonly [Item, ...Item[]]): Item;
}

/** Returns a deterministic generator: an FNV-1a hash of `seed` feeds a Weyl sequence with an integer mixer. */
export function createRandom(seed: string): Random {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);

  function getNumber(min: number, max: number): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return min + (((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32) * (max - min);
  }

  return { getNumber, getItem: (items) => items[Math.floor(getNumber(0, items.length))] ?? items[0] };
}
