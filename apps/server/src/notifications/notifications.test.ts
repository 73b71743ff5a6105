import { startStandin } from '@sft/cli/testing';
import { afterAll, expect, test } from 'vitest';

const standin = await startStandin();
afterAll(standin.close);
const { database, notifications } = standin.backend;

const notify = (userId, type, titles) =>
  database.transaction((tx) =>
    notifications.add(
      tx,
      titles.map((title) => ({
        userId,
        type,
        title: { en: title, th: `ไทย ${title}` },
        body: { en: '', th: '' },
        subject: { kind: 'instrument', id: 'x' },
      })),
    ),
  );

test('the inbox pages newest first, in the language asked for, and counts what is unread', async () => {
  const { userId, api, token } = await standin.newInvestor();
  await notify(userId, 'alert', ['1', '2', '3']);

  const first = await api.listNotifications({ query: { limit: 2 } });
  const second = await api.listNotifications({ query: { limit: 2, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(['3', '2', '1']);
  expect([first.unread, second.nextCursor]).toEqual([3, null]);

  const inThai = await fetch(`${standin.baseUrl}/notifications`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect((await inThai.json()).items[0].title).toBe('ไทย 3');

  const stranger = await standin.newInvestor();
  await stranger.api.markNotificationsRead({ body: { ids: [first.items[1].id] } });
  await api.markNotificationsRead({ body: { ids: [first.items[0].id] } });
  expect((await api.listNotifications()).unread).toBe(2);
  await api.markNotificationsRead({ body: {} });
  expect((await api.listNotifications()).unread).toBe(0);
});

test('a type that is turned off is not written, until it is turned on again', async () => {
  const { userId, api } = await standin.newInvestor();
  const settings = await api.updateNotificationSettings({ body: { fill: false } });
  expect(settings).toEqual({ alert: true, fill: false, insight: true, rebalance: true });
  await notify(userId, 'fill', ['muted']);
  await notify(userId, 'alert', ['other type']);
  await api.updateNotificationSettings({ body: { fill: true } });
  await notify(userId, 'fill', ['heard']);
  expect((await api.listNotifications()).items.map(({ title }) => title)).toEqual([
    'heard',
    'other type',
  ]);
});
