import { hash } from 'node:crypto';

export type Dice = ReturnType<typeof createDice>;

/** The simulation's only source of chance. */
export function createDice(seed: number) {
  let throws = 0;
  const fraction = () => hash('sha1', `${seed}/${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const below = (count: number) => Math.floor(fraction() * count);

  return {
    below,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length)],
    oneOf: <const Item>(first: Item, ...rest: Item[]): Item =>
      rest[below(rest.length + 1)] ?? first,
  };
}
