import { LRUCache } from 'lru-cache';
import type { Events, Topic } from '../events';

const MAX_ENTRIES = 50_000;
/** Events keep entries true; this bounds the harm of a change made behind the server's back. */
const MAX_AGE_MS = 60_000;

/** Rows by id, kept on this node until `changed` names them. */
export function createReadCache<Row>(
  events: Events,
  changed: Topic<string>,
  load: (id: string) => Promise<Row | undefined>,
) {
  // It holds the reads themselves, so one that a change overtakes is dropped with its entry.
  const reads = new LRUCache<string, Promise<Row | undefined>>({
    max: MAX_ENTRIES,
    ttl: MAX_AGE_MS,
  });
  events.subscribe(changed, (ids) => ids.forEach((id) => reads.delete(id)));
  events.onGap(() => reads.clear());

  function reload(id: string) {
    const read = load(id);
    const forget = () => reads.peek(id) === read && reads.delete(id);
    reads.set(id, read);
    read.then((row) => row ?? forget(), forget);
    return read;
  }

  return {
    /** A refusal always comes from the database, as another node's news may be on its way. */
    async find(id: string, accepts: (row: Row) => boolean = () => true) {
      const cached = await reads.get(id);
      const row = cached && accepts(cached) ? cached : await reload(id);
      return { row, accepted: row !== undefined && (row === cached || accepts(row)) };
    },
  };
}
