import moment from 'moment';

/** An ISO date and time in UTC. Such strings sort in the order of time. */
export type Instant = string;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function isInstant(text: string | null): text is Instant {
  return text !== null && new Date(text).toJSON() === text;
}

export function hoursBefore(instant: Instant, hours: number): Instant {
  return moment.utc(Date.parse(instant)).subtract(hours, 'hours').toISOString();
}

/** The local midnight that opens a day: 0 is today, −1 yesterday and 1 tomorrow. */
export function startOfDay(now: Instant, day: number): Instant {
  return moment(Date.parse(now)).add(day, 'days').startOf('day').toISOString();
}

/** A time stored beyond this came from a wrong clock, so nothing may wait for it. */
export function horizonOf(now: Instant): Instant {
  return hoursBefore(now, -24);
}
