import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { openBackend, openPostgres, systemClock, type Backend, type Settings } from '@sft/server';
import { Command } from 'commander';
import { CommandError } from './command-error';
import { readConfiguration } from './configuration';
import { openDataDirectory } from './local/data-directory';
import { createQuietLog } from './log';

export interface OperatorOptions {
  data?: string;
}

/** A command that works on the books: production's, or a stopped sandbox's with `--data`. */
export const operatorCommand = (name: string) =>
  new Command(name).option('--data <dir>', "use a stopped sandbox's folder, not DATABASE_URL");

/** Who the record of operator commands names. */
export const operatorActor = () => ({ operator: userInfo().username });

async function openStore({ data }: OperatorOptions) {
  if (data) {
    if (!existsSync(join(data, 'database'))) throw new CommandError(`${data} holds no sandbox.`);
    const { database, clock, secret, close } = await openDataDirectory(data);
    const settings: Settings = { simulated: true, secret, venues: { endpoints: {} } };
    return { database, clock, settings, close };
  }
  const { databaseUrl, settings } = readConfiguration(process.env, 'command');
  const database = await openPostgres(databaseUrl, { poolSize: 4, patient: true });
  return { database, clock: systemClock, settings, close: database.close };
}

/** Runs `work` on the loaded features. Running nodes hear of its changes through the database. */
export async function withBackend<Result>(
  options: OperatorOptions,
  work: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  const { close, ...store } = await openStore(options);
  try {
    const backend = await openBackend({ ...store, log: createQuietLog() });
    const result = await work(backend);
    await backend.events.idle();
    return result;
  } finally {
    await close();
  }
}
