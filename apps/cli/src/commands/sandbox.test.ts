import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connectTo, runCommand, startCommand } from '../testing';

async function startSandbox(data) {
  const sandbox = await startCommand(['sandbox', '--port', '0', '--data', data], /App +(\S+)\/\n/);
  onTestFinished(() => sandbox.stop('SIGKILL'));
  return { ...sandbox, ...connectTo(sandbox.address) };
}

const figuresOf = ({ holdings, cash }) => ({
  holdings: holdings.map(({ instrumentId, quantity, avgCost }) => [
    instrumentId,
    quantity,
    avgCost,
  ]),
  cash,
});

test(
  'a sandbox keeps everything across a stop and a crash, and has its folder to itself',
  { timeout: 400_000 },
  async () => {
    const data = mkdtempSync(join(tmpdir(), 'sandbox-'));
    onTestFinished(() => rmSync(data, { recursive: true }));
    let sandbox = await startSandbox(data);

    const { token, order, ...investor } = await sandbox.newInvestor({ cashThb: '1000000' });
    let { api } = investor;
    const [ptt] = (await api.listInstruments({ query: { class: 'th_stock', q: 'PTT' } })).items;
    const [quote] = (await api.listQuotes({ query: { ids: ptt.id } })).items;
    const statusOf = async ({ id }) => (await api.getOrder({ params: { id } })).status;

    const bought = await order({
      instrumentId: ptt.id,
      quantity: '500',
      limitPrice: quote.ceiling,
    });
    const resting = await order({ instrumentId: ptt.id, quantity: '100', limitPrice: quote.floor });
    await expect.poll(() => statusOf(bought), { timeout: 90_000 }).toBe('filled');
    await expect.poll(() => statusOf(resting)).toBe('open');
    const before = figuresOf(await api.getPortfolio());

    const second = await runCommand(['sandbox', '--port', '0', '--data', data]);
    expect(second).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('in use by another process'),
    });

    for (const signal of ['SIGTERM', 'SIGKILL']) {
      await sandbox.stop(signal);
      sandbox = await startSandbox(data);
      api = sandbox.clientFor(token);
      expect(figuresOf(await api.getPortfolio())).toEqual(before);
      expect([await statusOf(bought), await statusOf(resting)]).toEqual(['filled', 'open']);
    }

    // Only a platform that has kept the order can move it to a price at which it fills.
    const { confirmation } = investor;
    await api.amendOrder({
      params: { id: resting.id },
      body: { limitPrice: quote.ceiling, confirmation },
    });
    await expect.poll(() => statusOf(resting), { timeout: 90_000 }).toBe('filled');
    expect(await sandbox.sandbox.getAudit()).toEqual({ violations: [] });
  },
);
