/** A failure whose message tells the operator all they need: it is printed without a stack. */
export class CommandError extends Error {}
