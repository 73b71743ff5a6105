import type { SmsMessage } from '@sft/contract/protocols';
import type { Contact } from '@sft/domain';
import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 8_000;

export interface DeliverySettings {
  sms?: { url: string; apiKey: string };
  /** `url` is `smtp://` or `smtps://`, with the user and password in it. */
  smtp?: { url: string; from: string };
}

/** Rejects unless the gateway or mail server has taken the message. */
export type Deliver = (to: Contact, message: { subject: string; text: string }) => Promise<void>;

export function createDelivery({ sms, smtp }: DeliverySettings): Deliver {
  const mail =
    smtp &&
    createTransport({
      url: smtp.url,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });

  async function sendSms(message: SmsMessage) {
    if (!sms) throw new Error('No SMS gateway is configured');
    const reply = await fetch(sms.url, {
      method: 'POST',
      headers: { authorization: `Bearer ${sms.apiKey}`, 'content-type': 'application/json' },
      body: JSON.stringify(message),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok) throw new Error(`The SMS gateway answered ${reply.status}`);
  }

  return async ({ kind, address }, { subject, text }) => {
    if (kind === 'phone') return sendSms({ to: address, text });
    if (!mail) throw new Error('No mail server is configured');
    await mail.sendMail({ from: smtp.from, to: address, subject, text });
  };
}
