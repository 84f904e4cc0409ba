import type { InstalledBank } from '../domain/bank/installed';
import type {
  Bank,
  Category,
  GuideSection,
  LawDoc,
  Provision,
  Question,
  Term,
  Ticket,
  Topic,
} from '../domain/bank/schema';
import type { Progress } from '../domain/progress/progress';
import type { Answer, Attempt } from '../domain/quiz/attempt';
import type { Instant } from '../domain/time';
import type { Subject } from './database';

type InOrder<Item> = Item & { position: number };

/** All that a pick changes. Its progress is null until the answer is counted. */
type StoredPick = Answer &
  Pick<Attempt, 'position' | 'elapsedMs' | 'lastActionAt'> & { attemptId: string } & {
    [Name in keyof Progress]: Progress[Name] | null;
  };

/** The columns of each table that takes whole rows. */
export interface Tables {
  bankVersions: Omit<InstalledBank, 'categories'> &
    Pick<Bank, 'format'> & { checksum: string | null; installedAt: Instant };
  categories: Category;
  topics: InOrder<Topic> & { questionCount: number };
  questions: InOrder<Question> & { retired: boolean; searchText: string };
  images: { key: string; dataUrl: string };
  lawDocs: InOrder<LawDoc>;
  provisions: InOrder<Provision>;
  glossary: InOrder<Term>;
  guide: InOrder<GuideSection>;
  tickets: Ticket;
  attempts: Omit<Attempt, 'request' | 'questionIds' | 'wordings' | 'answers'> & {
    ticketNumber: number | null;
  };
  attemptPlans: Pick<Attempt, 'request' | 'questionIds' | 'wordings'> & { attemptId: string };
  /** A view, whose trigger writes attemptAnswers, questionProgress and the attempt's place. */
  picks: StoredPick;
  favourites: { questionId: string; addedAt: Instant };
  notes: { questionId: string; text: string; updatedAt: Instant };
  provisionReads: { provisionId: string; summary: string; readAt: Instant };
}

export const SUBJECTS_OF: Record<keyof Tables, Subject[]> = {
  bankVersions: ['bank'],
  categories: ['bank'],
  topics: ['bank'],
  questions: ['bank'],
  images: ['bank'],
  lawDocs: ['bank'],
  provisions: ['bank'],
  glossary: ['bank'],
  guide: ['bank'],
  tickets: ['bank'],
  attempts: ['attempts'],
  attemptPlans: ['attempts'],
  picks: ['attempts', 'progress'],
  favourites: ['marks'],
  notes: ['marks'],
  provisionReads: ['readMarks'],
};
