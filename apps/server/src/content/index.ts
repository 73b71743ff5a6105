import { idSchema, instantSchema, routes } from '@sft/contract';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { refusalError } from '../eligibility';
import type { Feature } from '../foundation';
import { ApiError, pageFrom, readCursor } from '../http';
import { planTermsOf } from './checks';
import { createEditing, type ContentDeps } from './editing';
import { blocksIn, parseMarkdown } from './markdown';
import { insights, type InsightRow } from './schema';

type Listed = Omit<InsightRow, 'body'>;

const { body: _body, ...LISTED_COLUMNS } = getTableColumns(insights);
const positionSchema = z.tuple([instantSchema, idSchema]);
const isPublished = eq(insights.status, 'published');

export function createContent(deps: ContentDeps) {
  const { database, catalog } = deps;
  const editing = createEditing(deps);

  const find = async (id: string, ...conditions: SQL[]): Promise<InsightRow | undefined> =>
    (
      await database.orm
        .select()
        .from(insights)
        .where(and(eq(insights.id, id), ...conditions))
    )[0];

  async function read(id: string, ...conditions: SQL[]) {
    const piece = await find(id, ...conditions);
    if (!piece) throw new ApiError(404, 'not_found');
    return piece;
  }

  async function newestFirst(
    by: 'publishedAt' | 'updatedAt',
    filter: SQL | undefined,
    page: { cursor?: string; limit: number },
  ) {
    const after = readCursor(page.cursor, positionSchema);
    const older =
      after &&
      sql`(${insights[by]}, ${insights.id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`;
    const found = await database.orm
      .select(LISTED_COLUMNS)
      .from(insights)
      .where(and(filter, older))
      .orderBy(desc(insights[by]), desc(insights.id))
      .limit(page.limit + 1);
    return pageFrom(found, page.limit, (piece) => [piece[by], piece.id]);
  }

  const forStaff = <Piece extends Listed>(piece: Piece) => ({
    ...piece,
    instruments: piece.instrumentIds.flatMap((id) => catalog.get(id) ?? []),
    updatedAt: piece.updatedAt.toISOString(),
    publishedAt: piece.publishedAt?.toISOString() ?? null,
  });

  const forReaders = (piece: Listed) => ({
    ...forStaff(piece),
    plan: planTermsOf(catalog, piece),
    authorRole: 'staff' as const,
    publishedAt: (piece.publishedAt ?? piece.updatedAt).toISOString(),
  });

  const feature = {
    routes(api) {
      api.serve(routes.listInsights, async ({ query }) => {
        const filter = and(isPublished, query.kind && eq(insights.kind, query.kind));
        const { rows, nextCursor } = await newestFirst('publishedAt', filter, query);
        return { items: rows.map(forReaders), nextCursor };
      });
      api.serve(routes.getInsight, async ({ params }) => {
        const { body, ...piece } = await read(params.id, isPublished);
        return { ...forReaders(piece), body: { th: blocksIn(body.th), en: blocksIn(body.en) } };
      });

      api.serve(routes.listStaffInsights, async ({ query }) => {
        const filter = query.status && eq(insights.status, query.status);
        const { rows, nextCursor } = await newestFirst('updatedAt', filter, query);
        return { items: rows.map(forStaff), nextCursor };
      });
      api.serve(routes.getStaffInsight, async ({ params }) => forStaff(await read(params.id)));
      api.serve(routes.createInsight, async ({ staffId, body }) =>
        forStaff(await editing.create(body, { staffId })),
      );
      api.serve(routes.updateInsight, async ({ staffId, params, body: { version, ...input } }) =>
        forStaff(await editing.update({ ...params, version }, input, { staffId })),
      );
      api.serve(routes.publishInsight, async ({ staffId, params, body }) =>
        forStaff(await editing.publish({ ...params, ...body }, { staffId })),
      );
      api.serve(routes.withdrawInsight, async ({ staffId, params, body }) =>
        forStaff(await editing.withdraw({ ...params, ...body }, { staffId })),
      );
      api.serve(routes.previewMarkdown, ({ body }) => {
        const parsed = parseMarkdown(body.markdown);
        if (!parsed.ok) throw refusalError({ ...parsed.refusal, field: 'markdown' });
        return parsed;
      });
    },
  } satisfies Feature;

  return {
    ...feature,
    ...editing,
    isEmpty: async () =>
      (await newestFirst('updatedAt', undefined, { limit: 1 })).rows.length === 0,
    publishedTheme: async (id: string) =>
      (idSchema.safeParse(id).success &&
        (await find(id, isPublished, eq(insights.kind, 'theme')))) ||
      null,
  };
}
