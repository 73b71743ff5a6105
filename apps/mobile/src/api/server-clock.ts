let offsetMs = 0;

export function setServerTime(now: string): void {
  offsetMs = Date.parse(now) - Date.now();
}

/** The server's time. The phone's own clock may be set to anything. */
export const serverNow = (): Date => new Date(Date.now() + offsetMs);
