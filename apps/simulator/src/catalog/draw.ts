import { createHash } from 'node:crypto';

/**
 * Made-up figures that depend only on their subject and name, so that adding an instrument
 * changes no other, and a restarted sandbox sees the same catalog.
 */
export function drawFor(subject: string) {
  const fraction = (name: string) =>
    createHash('sha256').update(`${subject}/${name}`).digest().readUInt32BE() / 2 ** 32;
  return {
    fraction,
    between: (name: string, low: number, high: number) => low + fraction(name) * (high - low),
    oneOf: <Choice>(name: string, choices: readonly [Choice, ...Choice[]]) =>
      choices[Math.floor(fraction(name) * choices.length)] ?? choices[0],
  };
}
