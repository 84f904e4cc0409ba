import type { GuideSection, LawChange, LawDoc, Provision, Term } from '../bank/schema';

/** Where a question's answer comes from: one provision, or only a document. */
export interface LawReference {
  docId: string;
  docTitle: string;
  provision: Pick<Provision, 'id' | 'citation' | 'title'> | null;
}

export interface ProvisionInDoc extends Provision {
  doc: LawDoc;
}

export interface LawLibrary {
  docs: LawDoc[];
  provisions: ProvisionInDoc[];
  glossary: Term[];
  guide: GuideSection[];
}

type ChangedProvision = ProvisionInDoc & { change: LawChange };

export function shortTitleOf(doc: Pick<LawDoc, 'title' | 'shortTitle'>): string {
  return doc.shortTitle ?? doc.title;
}

export function referenceTo(provision: ProvisionInDoc): LawReference {
  return { docId: provision.doc.id, docTitle: shortTitleOf(provision.doc), provision };
}

/** Such as "КоАП РФ, ст. 20.8". */
export function cite({ docTitle, provision }: LawReference): string {
  return provision ? `${docTitle}, ${provision.citation}` : docTitle;
}

export function findProvision(
  { provisions }: LawLibrary,
  id: string | null | undefined,
): ProvisionInDoc | undefined {
  return provisions.find(provision => provision.id === id);
}

export function changesNewestFirst(provisions: ProvisionInDoc[]): ChangedProvision[] {
  return provisions
    .filter((provision): provision is ChangedProvision => provision.change !== null)
    .sort((a, b) => Date.parse(b.change.since) - Date.parse(a.change.since));
}

const SUBDIVISION = /,\s*([а-я].*)/;

/** The article that a citation names, as a title: "ст. 6, п. 3" gives «Статья 6». */
export function headingOf(citation: string): string {
  const article = citation.replace(SUBDIVISION, '');
  const heading = article
    .replace(/^ст\./, 'статья')
    .replace(/^п\./, article.includes(',') ? 'пункты' : 'пункт');
  return heading.charAt(0).toUpperCase() + heading.slice(1);
}

/** What a citation adds to its article, if anything: "ст. 6, п. 3" gives "п. 3". */
export function subdivisionOf(citation: string): string {
  return SUBDIVISION.exec(citation)?.[1] ?? '';
}
