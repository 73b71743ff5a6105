import pg from 'pg';
import type { Listener } from './database';

export const CHANNEL = 'node_events';
const CHECK_EVERY_MS = 1_000;
const SILENCE_LIMIT_MS = 5_000;

/** Holds one LISTEN connection and replaces it when it drops or goes silent. */
export async function keepListening(connection: pg.ClientConfig, listener: Listener) {
  async function connect() {
    const client = new pg.Client({
      ...connection,
      application_name: 'listener',
      query_timeout: SILENCE_LIMIT_MS,
    });
    client.on('error', () => {});
    client.on('notification', ({ payload = '' }) => listener.onMessage(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    return client;
  }

  let client = await connect();
  let checking: Promise<void> | undefined;

  async function check() {
    try {
      await client.query('select 1');
    } catch {
      void client.end();
      client = await connect();
      listener.onGap();
    }
  }

  const timer = setInterval(() => {
    // A failed reconnect is tried again at the next check.
    checking ??= check()
      .catch(() => {})
      .finally(() => (checking = undefined));
  }, CHECK_EVERY_MS);

  return async () => {
    clearInterval(timer);
    await checking;
    await client.end();
  };
}
