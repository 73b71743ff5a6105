/** A request that got no answer. `busy`, `unknown_symbol` and the like are the platform's own codes. */
export class VenueFailure extends Error {
  constructor(
    readonly code:
      | 'not_sent'
      | 'disconnected'
      | 'timeout'
      | 'busy'
      | 'unknown_symbol'
      | 'wrong_role'
      | 'malformed',
  ) {
    super(`The venue did not answer: ${code}`);
    this.name = 'VenueFailure';
  }
}
