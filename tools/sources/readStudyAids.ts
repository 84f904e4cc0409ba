import type { GuideSection, Term, Ticket } from '../../src/domain/bank/schema';
import { converted, type Importable, type Sourced } from './source';
import type { SourceFolder } from './sourceFolder';
import { guideSectionSource, termSource, ticketSource } from './sourceSchema';

export function readGlossary(folder: SourceFolder, file?: string): Sourced<Term>[] {
  return folder
    .items(file, 'term', termSource)
    .map(converted(({ provision, ...fields }) => ({ ...fields, provisionId: provision })));
}

export function readGuide(folder: SourceFolder, file?: string): Sourced<GuideSection>[] {
  return folder
    .items(file, 'section', guideSectionSource)
    .map(converted(({ topic, ...fields }) => ({ ...fields, topicId: topic })));
}

export function readTickets(folder: SourceFolder, file?: string): Sourced<Importable<Ticket>>[] {
  return folder
    .items(file, 'ticket', ticketSource)
    .map(converted(({ questions, ...fields }) => ({ ...fields, questionIds: questions })));
}
