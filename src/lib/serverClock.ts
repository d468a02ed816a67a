/** The Date header has no milliseconds and arrives late, so smaller changes are only noise. */
const MINIMUM_CORRECTION_MS = 2000;

let serverOffsetMs = 0;

/** Aligns `getServerTime` with a response's Date header, since a phone's clock may be wrong. */
export function synchroniseServerClock(dateHeader: string): void {
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(measuredOffsetMs - serverOffsetMs) >= MINIMUM_CORRECTION_MS) {
    serverOffsetMs = measuredOffsetMs;
  }
}

/** Returns the server's time in milliseconds since the epoch. */
export function getServerTime(): number {
  return Date.now() + serverOffsetMs;
}
