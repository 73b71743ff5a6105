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
  /** The topics whose current version the user has acknowledged. */
  acked(session: Session, userId: string): Promise<string[]>;
  /** The parameter of `ackedTopicsSql`. */
  currentVersions: string[];
  /** Acknowledges the current versions, by default of every topic. */
  acknowledge(session: Session, userId: string, topics?: readonly DisclosureTopic[]): Promise<void>;
  erase(tx: Tx, userId: string): Promise<void>;
}

/** `acked` as an SQL expression, for a statement that reads many users. */
export const ackedTopicsSql = (userId: string, currentVersions: string) => `(
  select coalesce(json_agg(topic), '[]') from disclosure_acks
  where user_id = ${userId} and topic || ' ' || version = any(${currentVersions}::text[])
)`;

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
    currentVersions,
    async acked(session, userId) {
      const rows = await session.query<{ topics: string[] }>(
        `select ${ackedTopicsSql('$1', '$2')} as topics`,
        [userId, currentVersions],
      );
      return rows.flatMap(({ topics }) => topics);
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
