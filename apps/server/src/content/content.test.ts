import { randomUUID } from 'node:crypto';
import { newReviewer, startStandin } from '@sft/cli/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';

let standin, editor;
beforeAll(async () => {
  standin = await startStandin();
  editor = (await newReviewer(standin)).api;
});
afterAll(() => standin.close());

const piece = (changes = {}) => ({
  kind: 'article',
  title: { th: 'หุ้นปันผล', en: 'Dividend stocks' },
  body: { th: '## หัวข้อ\n\nย่อหน้า**แรก**', en: '## Heading\n\nThe **first** paragraph.' },
  instrumentIds: [],
  ...changes,
});
const as = ({ id, version }) => ({ params: { id }, body: { version } });
const draft = (changes) => editor.createInsight({ body: piece(changes) });
const publish = async (changes) => editor.publishInsight(as(await draft(changes)));
const theme = (...symbols) => ({ kind: 'theme', instrumentIds: symbols.map(standin.idOf) });
const noticesOf = async ({ api }, { id }) =>
  (await api.listNotifications()).items.filter(({ subject }) => subject.id === id);

test('investors read a piece only while it is published, and hear of it once', async () => {
  const reader = await standin.newInvestor();
  const saved = await draft();
  const read = () => reader.api.getInsight({ params: { id: saved.id } });
  await expect(read()).rejects.toMatchObject({ status: 404 });

  const published = await editor.publishInsight(as(saved));
  expect(await read()).toMatchObject({
    summary: { th: 'ย่อหน้าแรก', en: 'The first paragraph.' },
    body: { en: [{ kind: 'heading' }, { kind: 'paragraph' }] },
    authorRole: 'staff',
  });

  const withdrawn = await editor.withdrawInsight(as(published));
  await expect(read()).rejects.toMatchObject({ status: 404 });
  expect((await reader.api.listInsights()).items.map(({ id }) => id)).not.toContain(saved.id);

  await editor.publishInsight(as(withdrawn));
  expect(await noticesOf(reader, saved)).toMatchObject([
    { type: 'insight', title: 'New insight', body: 'Dividend stocks' },
  ]);
  const log = await standin.backend.staff.recentActions(10, saved.id);
  expect(log.map(({ entry }) => entry.action)).toEqual([
    'insight.publish',
    'insight.withdraw',
    'insight.publish',
    'insight.create',
  ]);
});

test('a piece about a stock reaches its holders and watchers, unless they turned insights off', async () => {
  const instrumentId = standin.idOf('PTT');
  const [holder, watcher, muted, stranger] = await Promise.all(
    [1, 2, 3, 4].map(() => standin.newInvestor()),
  );
  const order = await holder.order({ instrumentId, quantity: '100', limitPrice: '20' });
  await standin.sandbox.sendFill({
    body: { orderId: order.id, quantity: '100', price: '20', fillId: 'T1' },
  });
  for (const { api } of [watcher, muted]) await api.addToWatchlist({ params: { instrumentId } });
  await muted.api.updateNotificationSettings({ body: { insight: false } });

  const published = await publish({ instrumentIds: [instrumentId] });
  const heard = await Promise.all(
    [holder, watcher, muted, stranger].map((one) => noticesOf(one, published)),
  );
  expect(heard.map((notices) => notices.length)).toEqual([1, 1, 0, 0]);
});

test('an unfinished draft is kept, but publishing it names every blank', async () => {
  const saved = await draft({ title: { th: 'ร่าง', en: ' ' }, body: { th: '', en: 'Text' } });
  const failure = await editor.publishInsight(as(saved)).catch((error) => error);
  expect(Object.keys(failure.fields).sort()).toEqual(['body.th', 'title.en']);
  expect((await editor.getStaffInsight({ params: { id: saved.id } })).status).toBe('draft');
});

test.each([
  [{ instrumentIds: [randomUUID()] }, 'unknown_instrument', 'instrumentIds'],
  [{ body: { th: '<script>x</script>', en: '' } }, 'markdown_html', 'body.th'],
  [{ body: { th: '', en: '[x](javascript:alert(1))' } }, 'markdown_link', 'body.en'],
])('%j is not even saved', async (changes, code, field) => {
  await expect(draft(changes)).rejects.toMatchObject({
    status: 422,
    code,
    fields: { [field]: expect.any(String) },
  });
});

test('a theme is published only if it can be bought, and then starts as a plan', async () => {
  const { database, catalog } = standin.backend;
  await database.transaction((tx) =>
    catalog.setControl(tx, standin.idOf('PIN-SET50-A'), 'sell_only'),
  );
  await catalog.idle();
  await expect(publish(theme())).rejects.toMatchObject({ code: 'theme_without_funds' });
  await expect(publish(theme('WAN-HEALTH-E', 'PTT'))).rejects.toMatchObject({
    code: 'theme_fund_unsuitable',
    params: { symbol: 'PTT' },
  });
  await expect(publish(theme('PIN-SET50-A'))).rejects.toMatchObject({ code: 'theme_fund_closed' });

  const { id, version } = await publish(theme('WAN-HEALTH-E', 'YOM-CLEAN-E', 'WAN-HEALTH-E'));
  await expect(
    editor.updateInsight({ params: { id }, body: { ...piece(theme()), version } }),
  ).rejects.toMatchObject({ code: 'theme_without_funds' });

  const { api, confirmation } = await standin.newInvestor();
  const offer = await api.getThemeOffer({ params: { id } });
  expect(offer).toMatchObject((await api.getInsight({ params: { id } })).plan);
  const start = () =>
    api.startPlan({
      key: randomUUID(),
      body: { themeId: id, initialAmount: '3000', acceptRisk: true, confirmation },
    });
  expect(offer.funds.map((fund) => fund.targetPercent)).toEqual(['50.00', '50.00']);
  expect(await start()).toMatchObject({ themeId: id, status: 'active' });
  await editor.withdrawInsight(as({ id, version }));
  await expect(start()).rejects.toMatchObject({ status: 422 });
});

test('of two editors who act on the same version, one is refused', async () => {
  const reader = await standin.newInvestor();
  const saved = await draft();
  const outcomes = await Promise.allSettled([
    editor.publishInsight(as(saved)),
    editor.publishInsight(as(saved)),
  ]);
  expect(outcomes.map((outcome) => outcome.reason?.code ?? 'ok').sort()).toEqual([
    'insight_changed',
    'ok',
  ]);
  expect(await noticesOf(reader, saved)).toHaveLength(1);
});

test('pages neither skip nor repeat pieces published in the same instant', async () => {
  const { api } = await standin.newInvestor();
  for (let count = 0; count < 5; count++) await publish();
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await api.listInsights({ query: { limit: 2, cursor } });
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(paged.length).toBeGreaterThanOrEqual(5);
  expect(paged).toEqual((await api.listInsights()).items);
});
