import { DISCLOSURE_TOPICS, routes, type DisclosureTopic } from '@sft/contract';
import { ASSET_CLASSES } from '@sft/domain';
import { eq } from 'drizzle-orm';
import type { Session, Tx } from '../database';
import type { Feature, Foundation } from '../foundation';
import { ApiError } from '../http';
import { readDisclosureFiles } from './files';
import { disclosureAcks } from './schema';

export { disclosureAcks } from './schema';

export interface Disclosures extends Feature {
  /** The topics whose current version each user has acknowledged. Every id asked for is a key. */
  acked(session: Session, userIds: Iterable<string>): Promise<Map<string, Set<DisclosureTopic>>>;
  /** Acknowledges the current versions, by default of every topic. */
  acknowledge(session: Session, userId: string, topics?: readonly DisclosureTopic[]): Promise<void>;
  erase(tx: Tx, userId: string): Promise<void>;
}

// One short row per user, as this runs for every batch of orders.
const CURRENT_TOPICS = `
  select user_id as "userId", string_agg(topic, ',') as topics from disclosure_acks
  where user_id = any($1::uuid[]) and topic || ' ' || version = any($2::text[])
  group by user_id`;

export function createDisclosures({
  database,
  clock,
  settings,
}: Foundation<{ disclosuresDir?: string }>): Disclosures {
  const { texts, operator } = readDisclosureFiles(settings.disclosuresDir);
  const currentVersions = DISCLOSURE_TOPICS.map((topic) => `${topic} ${texts[topic].version}`);

  async function acknowledge(
    session: Session,
    userId: string,
    topics: readonly DisclosureTopic[] = DISCLOSURE_TOPICS,
  ) {
    const ackedAt = clock.now();
    await session.orm
      .insert(disclosureAcks)
      .values(topics.map((topic) => ({ userId, topic, version: texts[topic].version, ackedAt })))
      .onConflictDoNothing();
  }

  async function ackTimesOf(userId: string) {
    const acks = await database.orm
      .select()
      .from(disclosureAcks)
      .where(eq(disclosureAcks.userId, userId));
    const current = acks.filter(({ topic, version }) => texts[topic].version === version);
    return new Map(current.map(({ topic, ackedAt }) => [topic, ackedAt.toISOString()]));
  }

  return {
    acknowledge,
    async acked(session, userIds) {
      const ids = [...userIds];
      const rows = await session.query<{ userId: string; topics: string }>(CURRENT_TOPICS, [
        ids,
        currentVersions,
      ]);
      const listed = new Map(rows.map(({ userId, topics }) => [userId, topics.split(',')]));
      const topicsOf = (id: string) =>
        DISCLOSURE_TOPICS.filter((topic) => listed.get(id)?.includes(topic));
      return new Map(ids.map((id) => [id, new Set(topicsOf(id))]));
    },
    async erase(tx, userId) {
      await tx.orm.delete(disclosureAcks).where(eq(disclosureAcks.userId, userId));
    },
    routes(api) {
      api.serve(routes.listDisclosures, async ({ userId }) => {
        const times = await ackTimesOf(userId);
        const items = DISCLOSURE_TOPICS.map((topic) => ({
          ...texts[topic],
          topic,
          ackedAt: times.get(topic) ?? null,
        }));
        return { items, operator };
      });

      api.serve(routes.ackDisclosure, async ({ userId, body: { topic, version } }) => {
        if (version !== texts[topic].version) throw new ApiError(409, 'disclosure_outdated');
        await acknowledge(database, userId, [topic]);
        const assetClass = ASSET_CLASSES.find((each) => each === topic) ?? null;
        const ackedAt = (await ackTimesOf(userId)).get(topic)!;
        return { userId, topic, assetClass, version, ackedAt };
      });
    },
  };
}
