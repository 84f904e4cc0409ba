import type { GuideSection, LawDoc, Term } from '../bank/schema';
import { shortTitleOf, type LawLibrary, type ProvisionInDoc } from '../law/law';
import { citedSteps, type CitationStep } from './citation';
import { fold } from './words';

type LawItem =
  | { kind: 'provision'; provision: ProvisionInDoc }
  | { kind: 'document'; doc: LawDoc }
  | { kind: 'term'; term: Term }
  | { kind: 'guide'; section: GuideSection; index: number };

/** Something that the law search can find, with its texts folded. */
export interface LawEntry {
  id: string;
  item: LawItem;
  /** Against an equal match, a rule leads whatever is not one, and a must-read leads both. */
  weight: number;
  title: string;
  keywords: string[];
  body: string;
  /** All of those, with its citation and the names of its document. */
  text: string;
  docId: string | undefined;
  steps: CitationStep[];
}

interface Texts {
  title: string;
  body: string;
  keywords?: string[];
  citation?: string;
  doc?: LawDoc;
}

export function namesOf({ title, shortTitle, aliases }: LawDoc): string[] {
  return [title, shortTitle ?? title, ...aliases];
}

function weightOf(item: LawItem): number {
  if (item.kind !== 'provision') {
    return 0.6;
  }
  return item.provision.mustRead ? 1.15 : 1;
}

function entryOf(
  id: string | number,
  item: LawItem,
  { doc, citation = '', ...texts }: Texts,
): LawEntry {
  const source = [citation, ...(doc ? namesOf(doc) : [])].join(' ');
  const [title, body, keywords] = [
    fold(texts.title),
    fold(texts.body),
    fold(texts.keywords?.join('|') ?? ''),
  ];
  return {
    id: `${item.kind}-${id}`,
    item,
    weight: weightOf(item),
    title,
    keywords: keywords.split('|'),
    body,
    text: [title, keywords, body, fold(source)].join(' '),
    docId: doc?.id,
    steps: citedSteps(citation),
  };
}

export function entriesOf(library: LawLibrary, guideName: string): LawEntry[] {
  return [
    ...library.docs.map(doc =>
      entryOf(
        doc.id,
        { kind: 'document', doc },
        { doc, title: shortTitleOf(doc), body: `${doc.description} ${doc.edition ?? ''}` },
      ),
    ),
    ...library.provisions.map(provision =>
      entryOf(
        provision.id,
        { kind: 'provision', provision },
        { ...provision, body: provision.summary },
      ),
    ),
    ...library.glossary.map(term =>
      entryOf(term.id, { kind: 'term', term }, { title: term.term, body: term.meaning }),
    ),
    ...library.guide.map((section, index) =>
      entryOf(
        index,
        { kind: 'guide', section, index },
        { title: section.title, body: section.text, keywords: [guideName] },
      ),
    ),
  ];
}
