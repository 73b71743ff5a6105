import type { Instrument } from '@sft/contract';
import {
  parseDate,
  parseNumber,
  type Day,
  type Decimal,
  type NumberRules,
  type Parsed,
} from '@sft/domain';
import { refusalText } from '@sft/messages';
import type { Backend } from '@sft/server';
import { InvalidArgumentError } from 'commander';
import { CommandError } from './command-error';

function accepted<Value>(parsed: Parsed<Value>): Value {
  if (parsed.ok) return parsed.value;
  throw new InvalidArgumentError(refusalText('en', parsed.refusal));
}

export const numberInput = (rules: NumberRules) => (typed: string) =>
  accepted(parseNumber(typed, rules));

export const signedInput =
  (rules: NumberRules) =>
  (typed: string): Decimal => {
    const unsigned = typed.replace(/^\s*[-−]/, '');
    const value = numberInput(rules)(unsigned);
    return unsigned === typed ? value : value.neg();
  };

export const dayInput = (typed: string): Day => accepted(parseDate(typed));

export function textInput(typed: string): string {
  const text = typed.trim();
  if (text.length === 0 || text.length > 200)
    throw new InvalidArgumentError('Give 1 to 200 characters.');
  return text;
}

export async function userIdOf({ auth }: Backend, typed: string): Promise<string> {
  const user = await auth.findUser(typed);
  if (!user) throw new CommandError(`No customer has the id, phone or e-mail address ${typed}.`);
  return user.id;
}

/** A symbol that two classes share is written with its class, as `fund:ASP`. */
export function instrumentOf({ catalog }: Backend, typed: string): Instrument {
  const [symbol = '', assetClass] = typed.trim().split(':').reverse();
  const [found, ...others] = catalog
    .findAll(symbol)
    .filter((instrument) => !assetClass || instrument.assetClass === assetClass);
  if (!found) throw new CommandError(`No instrument has the symbol ${typed}.`);
  if (others.length === 0) return found;
  const choices = [found, ...others].map((each) => `${each.assetClass}:${each.symbol}`);
  throw new CommandError(`${symbol} is in several classes. Write ${choices.join(' or ')}.`);
}
