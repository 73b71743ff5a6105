import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';
import { createClient } from '@sft/client';
import { openBackend, openPostgres, systemClock } from '@sft/server';
import { standinCatalog } from '@sft/simulator';
import { readConfiguration } from '../configuration';
import { loadDemoCatalog } from '../demo/catalog';
import { makeInvestor, type NewInvestor } from '../demo/investor';
import { createQuietLog } from '../log';
import { createPostgresDatabase } from './databases';
import { runCommand, startCommand } from './processes';

const at = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** The packaged command, an empty PostgreSQL database, and the simulator as a process of its own. */
export async function prepareInstallation(
  simulatorArgs = ['--market', 'script', '--catalog', 'standin'],
) {
  const folder = at(`../../.cache/${randomUUID()}`);
  execFileSync(process.execPath, [at('../../../../scripts/bundle.js'), folder]);
  const program = [process.execPath, join(folder, 'cli/src/main.js')];
  const { url: databaseUrl, drop } = await createPostgresDatabase({ empty: true });
  const simulator = await startCommand(
    ['simulator', '--port', '0', ...simulatorArgs],
    /SIMULATOR_URL=(\S+)\n/,
    { program },
  );
  const env = {
    ...(parseEnv(simulator.printed.stdout) as NodeJS.ProcessEnv),
    DATABASE_URL: databaseUrl,
    SERVER_SECRET: randomBytes(32).toString('hex'),
    PORT: '0',
  };
  const processes = [simulator];

  async function askSimulator(path: string, body?: object) {
    const post = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const reply = await fetch(`${simulator.address}/control${path}`, body && post);
    if (!reply.ok) throw new Error(`The simulator refused: ${await reply.text()}`);
    return reply.json();
  }

  return {
    env,
    askSimulator,
    command: (args: string[], more: NodeJS.ProcessEnv = {}) =>
      runCommand(args, { program, env: { ...env, ...more } }),
    async startNode(more: NodeJS.ProcessEnv = {}) {
      const node = await startCommand(['serve'], /"address":"([^"]+)","msg":"ready"/, {
        program,
        env: { ...env, ...more },
      });
      processes.push(node);
      const baseUrl = `${node.address}/api`;
      const clientFor = (token?: string) =>
        createClient({ baseUrl, token: () => token, language: () => 'en' });
      return { ...node, baseUrl, clientFor };
    },
    async close() {
      await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
      await drop();
      rmSync(folder, { recursive: true });
    },
  };
}

/** An installation with a small catalog, and a way to make customers without onboarding them. */
export async function startCluster() {
  const installation = await prepareInstallation();
  const { databaseUrl, settings } = readConfiguration(installation.env, 'command');
  const database = await openPostgres(databaseUrl, { patient: true });
  const backend = await openBackend({
    database,
    clock: systemClock,
    log: createQuietLog(),
    settings,
  });
  await loadDemoCatalog(backend, standinCatalog());

  return {
    ...installation,
    backend,
    pttId: backend.catalog.find('th_stock', 'PTT')!.id,
    async newCustomer(investor: NewInvestor = {}) {
      const { userId, phone } = await makeInvestor(backend, { cashThb: '100000000', ...investor });
      const token = await backend.auth.issueLastingToken(userId);
      const { deviceKey } = await backend.auth.addDeviceKey(userId);
      return { userId, phone, token, confirmation: { deviceKey } };
    },
    async close() {
      await database.close();
      await installation.close();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
