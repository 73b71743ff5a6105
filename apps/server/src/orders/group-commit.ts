import { setImmediate } from 'node:timers/promises';
import { isDatabaseDown } from '../database';
import { createWorker } from './worker';

const MAX_BATCH = 500;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Commits items in their order of arrival. There is no timer: a batch is whatever came while the
 * last one was being written. `commit` gives one result for each item.
 */
export function createGroupCommit<Item, Result>(commit: (items: Item[]) => Promise<Result[]>) {
  const waiting: Waiting<Item, Result>[] = [];
  let answered = Promise.resolve();

  async function write(batch: Waiting<Item, Result>[]) {
    try {
      const results = await commit(batch.map(({ item }) => item));
      // The next batch leaves first, so that the database works while this one is answered.
      answered = setImmediate().then(() =>
        results.forEach((result, index) => batch[index]?.resolve(result)),
      );
    } catch (error) {
      if (batch.length === 1 || isDatabaseDown(error)) {
        return batch.forEach(({ reject }) => reject(error));
      }
      // Halving finds the item at fault, so that it fails alone.
      await write(batch.slice(0, batch.length >> 1));
      await write(batch.slice(batch.length >> 1));
    }
  }

  const writer = createWorker(
    async () => {
      while (waiting.length > 0) await write(waiting.splice(0, MAX_BATCH));
      await answered;
    },
    // `write` hands every failure to the items that it concerns.
    () => {},
  );

  return {
    add(item: Item): Promise<Result> {
      writer.wake();
      return new Promise((resolve, reject) => waiting.push({ item, resolve, reject }));
    },
    size: () => waiting.length,
    idle: writer.idle,
  };
}
