export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  now(): Date;
}

export function later(from: Date, ms: number): Date {
  return new Date(from.getTime() + ms);
}

/** Monday 00:00 UTC of the week that holds `instant`. */
export function startOfWeek(instant: Date): Date {
  const midnight = new Date(Math.floor(instant.getTime() / DAY_MS) * DAY_MS);
  return later(midnight, -((midnight.getUTCDay() + 6) % 7) * DAY_MS);
}
