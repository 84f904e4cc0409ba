import type { GuideSection, Term, Ticket } from '../../src/domain/bank/schema';
import { converted, type Sourced } from './source';
import type { SourceFolder } from './sourceFolder';
import { guideSectionSource, termSource, ticketSource } from './sourceSchema';

export function readGlossary(folder: SourceFolder): Sourced<Term>[] {
  return folder
    .optionalItems('glossary.yaml', 'term', termSource)
    .map(converted(({ provision, ...fields }) => ({ ...fields, provisionId: provision })));
}

export function readGuide(folder: SourceFolder): Sourced<GuideSection>[] {
  return folder
    .optionalItems('guide.yaml', 'section', guideSectionSource)
    .map(converted(({ topic, ...fields }) => ({ ...fields, topicId: topic })));
}

export function readTickets(folder: SourceFolder): Sourced<Ticket>[] {
  return folder
    .optionalItems('tickets.yaml', 'ticket', ticketSource)
    .map(converted(({ questions, ...fields }) => ({ ...fields, questionIds: questions })));
}
