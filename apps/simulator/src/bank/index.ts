import {
  bankIdParams,
  bankMandateRequest,
  bankQuoteRequest,
  bankRate,
  bankTransferRequest,
} from '@sft/contract/protocols';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { ZodError } from 'zod';
import { createCallbacks } from './callbacks';
import { createExchange } from './exchange';
import { openRecords } from './records';
import { createTeller } from './teller';

export type { CallbackMode } from './callbacks';

/**
 * `slow` leaves requests in progress until `normal`. `refuse` fails them. `unreachable` receives
 * nothing. `lose_answer` carries requests out, but no answer gets back.
 */
export type BankMode = 'normal' | 'slow' | 'refuse' | 'unreachable' | 'lose_answer';

export interface SimulatedBankOptions {
  now: () => Date;
  apiKey: string;
  callbackSecret: string;
  callbackUrl?: string;
  /** A live bank takes a moment over each request, and keeps a spread on conversions. */
  live?: boolean;
  stateFile?: string;
}

const LIVE_DELAY_MS = 1500;
const LIVE_SPREAD = '0.001';

export function createSimulatedBank(options: SimulatedBankOptions) {
  const { records, save } = openRecords(options.stateFile);
  const callbacks = createCallbacks(options);
  const exchange = createExchange(records, options.now, options.live ? LIVE_SPREAD : '0');
  const timers = new Set<NodeJS.Timeout>();
  let mode: BankMode = 'normal';

  const teller = createTeller({
    records,
    exchange,
    refusing: () => mode === 'refuse',
    onOpened(subject, id) {
      save();
      if (mode === 'slow') return;
      if (!options.live) return teller.settle(subject, id);
      const timer = setTimeout(() => {
        timers.delete(timer);
        teller.settle(subject, id);
      }, LIVE_DELAY_MS);
      timers.add(timer);
    },
    onSettled(subject, id) {
      save();
      callbacks.send(subject, id);
    },
  });
  // What was in progress when the bank last stopped has finished since.
  teller.settleAll();

  function answer(reply: FastifyReply, body: object | undefined) {
    if (mode === 'lose_answer') return reply.code(504).send();
    return body ? reply.send(body) : reply.code(404).send({ code: 'unknown_id' });
  }

  const conflict = (reply: FastifyReply) => reply.code(409).send({ code: 'id_reused' });

  async function plugin(app: FastifyInstance): Promise<void> {
    app.addHook('onRequest', async (request, reply) => {
      if (mode === 'unreachable') return reply.code(503).send();
      if (request.headers.authorization !== `Bearer ${options.apiKey}`) {
        return reply.code(401).send({ code: 'unauthenticated' });
      }
    });
    app.addHook('onClose', async () => {
      timers.forEach(clearTimeout);
      await callbacks.delivered();
    });
    app.setErrorHandler((error, _, reply) => {
      if (!(error instanceof ZodError)) throw error;
      return reply.code(400).send({ code: 'bad_request' });
    });

    app.get('/rates', (_, reply) => answer(reply, { rates: exchange.rates() }));
    app.post('/quotes', ({ body }, reply) => {
      const quote = exchange.quote(bankQuoteRequest.parse(body));
      save();
      return answer(reply, quote);
    });
    app.put('/transfers/:id', ({ params, body }, reply) => {
      const { id } = bankIdParams.parse(params);
      const accepted = teller.openTransfer(id, bankTransferRequest.parse(body));
      return accepted ? answer(reply, teller.findTransfer(id)) : conflict(reply);
    });
    app.get('/transfers/:id', ({ params }, reply) =>
      answer(reply, teller.findTransfer(bankIdParams.parse(params).id)),
    );
    app.put('/mandates/:id', ({ params, body }, reply) => {
      const { id } = bankIdParams.parse(params);
      const accepted = teller.openMandate(id, bankMandateRequest.parse(body));
      return accepted ? answer(reply, teller.findMandate(id)) : conflict(reply);
    });
    app.get('/mandates/:id', ({ params }, reply) =>
      answer(reply, teller.findMandate(bankIdParams.parse(params).id)),
    );
    app.delete('/mandates/:id', ({ params }, reply) => {
      const { id } = bankIdParams.parse(params);
      teller.revokeMandate(id);
      save();
      return answer(reply, teller.findMandate(id));
    });
  }

  return {
    plugin,
    setRate(currency: 'USD' | 'HKD', rateThb: string): void {
      records.rates[currency] = bankRate.shape.rateThb.parse(rateThb);
      save();
    },
    setMode(next: BankMode): void {
      mode = next;
      if (mode === 'normal') teller.settleAll();
    },
    setCallbackUrl: callbacks.setUrl,
    setCallbackMode: callbacks.setMode,
    callbacksDelivered: callbacks.delivered,
    /** The bank's own record of a transfer, for comparing books. */
    findTransfer: teller.findTransfer,
  };
}

export type SimulatedBank = ReturnType<typeof createSimulatedBank>;
