import type { Server } from 'node:net';

const ADMITTED_IN_A_TURN = 32;
const REFUSED_IN_A_TURN = 64;
/** Then requests have their turn, however fast sockets arrive. */
const MAX_ACCEPTED_IN_A_ROW = 256;

/**
 * Keeps each turn of the event loop short. Work under way needs a turn for every answer of the
 * database, and Node accepts only one socket in a turn, so a flood that filled the turns would
 * starve both the orders already taken and the investor who dials in to cancel.
 */
export function createTurnstile(server: Server) {
  const toAdmit: (() => void)[] = [];
  const toRefuse: (() => void)[] = [];
  let isTurnDue = false;
  let hasAccepted = false;
  let acceptedInARow = 0;

  function askForTurn() {
    if (!isTurnDue) setImmediate(takeTurn);
    isTurnDue = true;
  }

  function takeTurn() {
    const moreMayBeQueued = hasAccepted && ++acceptedInARow < MAX_ACCEPTED_IN_A_ROW;
    isTurnDue = hasAccepted = false;
    if (moreMayBeQueued) return askForTurn();
    acceptedInARow = 0;
    for (const admit of toAdmit.splice(0, ADMITTED_IN_A_TURN)) admit();
    for (const refuse of toRefuse.splice(0, REFUSED_IN_A_TURN)) refuse();
    if (toAdmit.length + toRefuse.length > 0) askForTurn();
  }

  server.on('connection', () => {
    hasAccepted = true;
    askForTurn();
  });

  const joinLine = (line: (() => void)[]) => (goOn: () => void) => {
    line.push(goOn);
    askForTurn();
  };
  return { admit: joinLine(toAdmit), refuse: joinLine(toRefuse) };
}
