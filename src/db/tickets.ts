import type { Ticket } from '../domain/bank/schema';
import type { MarkedTicket } from '../domain/progress/readiness';
import type { Database } from './database';
import { fromJson, type Row } from './sql';

export async function readTicketQuestions(db: Database, number: number): Promise<string[]> {
  const [row] = await db.query<Row<Ticket>>('SELECT * FROM tickets WHERE number = ?', [
    String(number),
  ]);
  return row ? fromJson<string[]>(row.questionIds) : [];
}

/** A mark is that of the last stored sitting, and lapses if an update changes the questions. */
export async function readMarkedTickets(db: Database): Promise<MarkedTicket[]> {
  const rows = await db.query<Row<MarkedTicket>>(
    `SELECT number, (
       SELECT passed FROM attempts a JOIN attemptPlans n ON n.attemptId = a.id
       WHERE a.ticketNumber = k.number AND passed IS NOT NULL AND n.questionIds = k.questionIds
       ORDER BY a.rowid DESC LIMIT 1
     ) AS passed
     FROM tickets k ORDER BY number`,
  );
  return rows.map(({ number, passed }) => ({
    number,
    passed: passed === null ? null : passed === 1,
  }));
}
