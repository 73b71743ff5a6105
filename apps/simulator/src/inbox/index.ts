import { once } from 'node:events';
import { smsMessageSchema } from '@sft/contract/protocols';
import { parseContact } from '@sft/domain';
import type { FastifyPluginAsync } from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const KEPT_ADDRESSES = 10_000;
const MAX_MAIL_BYTES = 64 * 1024;

export interface InboxMessage {
  subject?: string;
  text: string;
}

export type SimulatedInbox = ReturnType<typeof createSimulatedInbox>;

/** Plays the SMS gateway and the mail server, and keeps the latest message for each address. */
export function createSimulatedInbox({ apiKey }: { apiKey: string }) {
  const latest = new Map<string, InboxMessage>();

  function keep(address: string, message: InboxMessage) {
    latest.delete(address);
    latest.set(address, message);
    const [oldest] = latest.keys();
    if (oldest && latest.size > KEPT_ADDRESSES) latest.delete(oldest);
  }

  const plugin: FastifyPluginAsync = async (app) => {
    app.post('/messages', async (request, reply) => {
      if (request.headers.authorization !== `Bearer ${apiKey}`) return reply.code(401).send();
      const message = smsMessageSchema.safeParse(request.body).data;
      if (!message) return reply.code(422).send();
      keep(message.to, { text: message.text });
      return reply.code(202).send();
    });
  };

  const mailServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    size: MAX_MAIL_BYTES,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        for (const { address } of session.envelope.rcptTo) keep(address, { subject, text });
        done();
      }, done);
    },
  });
  // A sender that hangs up mid-message is its own problem; without a listener it would be ours.
  mailServer.on('error', () => {});

  function latestMessage(typedAddress: string): InboxMessage | undefined {
    const contact = parseContact(typedAddress);
    return contact.ok ? latest.get(contact.value.address) : undefined;
  }

  return {
    /** The SMS gateway: `POST <prefix>/messages`. */
    plugin,
    /** Starts the mail server on loopback and returns its `smtp://` address. */
    async listenForMail(port = 0): Promise<string> {
      const socket = mailServer.listen(port, '127.0.0.1');
      await once(socket, 'listening');
      const address = socket.address();
      return `smtp://127.0.0.1:${typeof address === 'object' ? address?.port : port}`;
    },
    close: () => new Promise<void>((resolve) => mailServer.close(resolve)),
    latestMessage,
    latestCode: (typedAddress: string): string | null =>
      /\b\d{6}\b/.exec(latestMessage(typedAddress)?.text ?? '')?.[0] ?? null,
  };
}
