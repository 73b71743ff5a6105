import { randomUUID } from 'node:crypto';
import type { Confirmation } from '@sft/contract';
import autocannon from 'autocannon';

export interface OrderLoad {
  baseUrl: string;
  instrumentId: string;
  customers: { token: string; confirmation: Confirmation }[];
  clients: number;
  seconds: number;
}

/** Each client sends a new limit buy, from the next customer, as soon as its last is answered. */
export function sendOrders({ baseUrl, instrumentId, customers, clients, seconds }: OrderLoad) {
  const order = { instrumentId, side: 'buy', type: 'limit', quantity: '100', limitPrice: '20' };
  const senders = customers.map(({ token, confirmation }) => ({
    authorization: `Bearer ${token}`,
    body: JSON.stringify({ ...order, confirmation }),
  }));
  let sent = 0;
  function setupRequest(request: autocannon.Request): autocannon.Request {
    const { authorization, body } = senders[sent++ % senders.length]!;
    const headers = {
      authorization,
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
    };
    return { ...request, body, headers };
  }
  return autocannon({
    url: `${baseUrl}/orders`,
    connections: clients,
    duration: seconds,
    timeout: 60,
    sampleInt: 100,
    requests: [{ method: 'POST', setupRequest }],
  });
}
