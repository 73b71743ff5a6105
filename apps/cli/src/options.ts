import { InvalidArgumentError, Option } from 'commander';

function parsePort(typed: string): number {
  const port = wholeNumber(typed);
  if (port <= 65_535) return port;
  throw new InvalidArgumentError('Give a number from 0 to 65535.');
}

export const portOption = (fallback: number) =>
  new Option('--port <number>', 'the port to listen on; 0 takes any free one')
    .argParser(parsePort)
    .default(fallback);

export const hostOption = () =>
  new Option('--host <address>', 'the address to listen on').default('127.0.0.1');

export function wholeNumber(text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Give a whole number.');
  return Number(text);
}
