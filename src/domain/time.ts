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

/** The local midnight that opens a span of so many calendar days, the last of them today. */
export function startOfLastDays(now: Instant, days: number): Instant {
  return moment(Date.parse(now))
    .subtract(days - 1, 'days')
    .startOf('day')
    .toISOString();
}
