import { Command } from 'commander';
import { CommandError } from '../command-error';
import { runConformance } from '../conformance';
import { wholeNumber } from '../options';

interface Options {
  symbol: string;
  account: string;
  epoch: number;
  timeout: number;
  only?: string;
}

export const conformanceCommand = new Command('conformance')
  .description(
    "check a platform's TEST endpoint against the protocol, with its token in VENUE_TOKEN; " +
      'this takes over the trading session and buys one lot',
  )
  .argument('<url>', 'the ws:// or wss:// address of one venue')
  .requiredOption('--symbol <symbol>', 'an instrument that is trading now')
  .requiredOption('--account <reference>', 'the test account to place orders for')
  .option(
    '--epoch <number>',
    'the first trading epoch; no lower than any used before',
    wholeNumber,
    1,
  )
  .option('--timeout <seconds>', 'how long to wait for each answer', wholeNumber, 15)
  .option('--only <text>', 'run only the checks whose names contain this')
  .action(async (url: string, { timeout, ...options }: Options) => {
    const token = process.env.VENUE_TOKEN;
    if (!token) throw new CommandError("Put the venue's token in VENUE_TOKEN.");
    const results = await runConformance({
      ...options,
      url,
      token,
      timeoutMs: timeout * 1000,
      onResult: ({ name, failure }) =>
        console.log(failure ? `FAIL ${name}\n     ${failure}` : `ok   ${name}`),
    });
    if (results.length === 0) throw new CommandError(`No check has "${options.only}" in its name.`);
    const passed = results.filter(({ failure }) => !failure).length;
    console.log(`${passed} of ${results.length} checks passed`);
    if (passed < results.length) process.exitCode = 1;
  });
