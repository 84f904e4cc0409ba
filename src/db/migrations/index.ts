import { FIRST_SCHEMA } from './1-firstSchema';
import { WORDINGS_AND_TICKETS } from './2-wordingsAndTickets';

/**
 * Entry N takes the database from version N to N + 1. A released entry never changes.
 *
 * There are no foreign keys: an install replaces content rows, and nothing may cascade from
 * those into the user's. The SQL must run on SQLite 3.9, which the oldest Android phones have.
 * A repair copies the rows of any version into the newest, so a new column needs a default.
 */
export const MIGRATIONS: string[][] = [FIRST_SCHEMA, WORDINGS_AND_TICKETS];
