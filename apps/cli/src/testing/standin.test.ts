import { afterAll, expect, test } from 'vitest';
import { startStandin } from '.';

const standin = await startStandin();
afterAll(standin.close);

test('the stand-in starts on its documented day, with its documented prices', async () => {
  const { api } = await standin.newInvestor();
  expect(await api.getHealth()).toMatchObject({ now: '2027-01-06T03:30:00.000Z', simulated: true });
  const { items } = await api.listQuotes({ query: { ids: standin.idOf('PTT') } });
  expect([items[0].price, items[0].previousClose].map(Number)).toEqual([20, 20]);
  const rates = await api.listRates();
  expect(Number(rates.items.find(({ currency }) => currency === 'USD').rateThb)).toBe(36);
});

test('a script route has had its effect when it answers', async () => {
  const { api } = await standin.newInvestor();
  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '21' } });
  const { items } = await api.listQuotes({ query: { ids: standin.idOf('PTT') } });
  expect(Number(items[0].price)).toBe(21);
});

test('the clock does not go back, and an unknown symbol is not found', async () => {
  const { moveClock, sendQuote } = standin.sandbox;
  await expect(moveClock({ body: { now: '2020-01-01T00:00:00Z' } })).rejects.toMatchObject({
    status: 422,
  });
  await expect(sendQuote({ body: { symbol: 'NONE', price: '1' } })).rejects.toMatchObject({
    status: 404,
  });
});

test('every demo sign-in works', async () => {
  const { investors, staff } = await standin.sandbox.getDemo();
  const api = standin.clientFor();
  for (const { phone, password } of investors) {
    expect(await api.signInWithPassword({ body: { login: phone, password } })).toHaveProperty(
      'token',
    );
  }
  expect(await api.signInStaff({ body: staff })).toHaveProperty('token');
});
