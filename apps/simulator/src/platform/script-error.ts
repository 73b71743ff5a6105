/** A control named something that the platform does not have. */
export class ScriptError extends Error {
  constructor(
    readonly code: 'unknown_symbol' | 'unknown_order',
    name: string,
  ) {
    super(`The platform has no ${code === 'unknown_symbol' ? 'symbol' : 'order'} ${name}`);
    this.name = 'ScriptError';
  }
}
