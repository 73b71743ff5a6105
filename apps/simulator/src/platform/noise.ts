/** A number in [0, 1) that depends only on its arguments, so any point can be drawn again. */
export function noise(key: number, index: number): number {
  let mixed = Math.imul(key ^ Math.imul(index, 0x9e3779b1), 0x85ebca6b);
  mixed = Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35);
  mixed = Math.imul(mixed ^ (mixed >>> 13), 0x27d4eb2f);
  return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
}

export function noiseKey(seed: number, name: string): number {
  let key = seed;
  for (const letter of name) key = noise(key, letter.charCodeAt(0)) * 2 ** 32;
  return key;
}

export type Random = () => number;

export function noiseSequence(key: number): Random {
  let index = 0;
  return () => noise(key, index++);
}
