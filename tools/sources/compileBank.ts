import { BANK_FORMAT } from '../../src/domain/bank/limits';
import type { Bank, Ticket } from '../../src/domain/bank/schema';
import { RELEASE_RULES, type ReleaseBank } from '../releasing/releaseRules';
import { listProblems } from '../text';
import { isEcho, reportAtOrigin } from './origins';
import { readImages } from './readImages';
import { readLaw } from './readLaw';
import { readGlossary, readGuide, readTickets } from './readStudyAids';
import { readTopics, type SourceQuestion } from './readTopics';
import type { Importable, Sourced } from './source';
import { SourceFolder } from './sourceFolder';
import { settingsSource } from './sourceSchema';

// Notes may lie beside the sources, but a misnamed optional file must not pass for an absent one.
const MEANT_AS_SOURCE = /\.ya?ml|^(glossary|guide|tickets)(\.|$)/i;

/** A bank with what only its sources tell. */
interface SourceBank extends Bank {
  questions: SourceQuestion[];
  tickets: Importable<Ticket>[];
}

type TopFiles = { bank: string } & Partial<Record<'glossary' | 'guide' | 'tickets', string>>;

function valuesOf<Value>(parts: Sourced<Value>[]): Value[] {
  return parts.map(part => part.value);
}

function findTopFiles(folder: SourceFolder): TopFiles {
  const files = folder.yamlFiles(folder.list('.').filter(name => MEANT_AS_SOURCE.test(name)));
  const { bank = 'bank.yaml', glossary, guide, tickets, ...strays } = Object.fromEntries(files);
  Object.values(strays).forEach(name => folder.reportStray(name));
  return { bank, glossary, guide, tickets };
}

function assemble(folder: SourceFolder): SourceBank | undefined {
  const files = findTopFiles(folder);
  const settings = folder.yaml(files.bank)?.read(settingsSource);
  const { lawDocs, provisions } = readLaw(folder);
  const { topics, questions } = readTopics(folder, valuesOf(provisions));
  const images = readImages(folder, questions);
  const glossary = readGlossary(folder, files.glossary);
  const guide = readGuide(folder, files.guide);
  const tickets = readTickets(folder, files.tickets);
  if (!settings) {
    return undefined;
  }
  const bank: SourceBank = {
    ...settings.value,
    format: BANK_FORMAT,
    categories: settings.value.categories.map((each, index) => ({ ...each, sortOrder: index + 1 })),
    topics: valuesOf(topics),
    questions: valuesOf(questions),
    lawDocs: valuesOf(lawDocs),
    provisions: valuesOf(provisions),
    glossary: valuesOf(glossary),
    guide: valuesOf(guide),
    tickets: valuesOf(tickets),
    images: Object.fromEntries(Array.from(images, ([key, { dataUrl }]) => [key, dataUrl])),
  };

  // The validator's two stages side by side: by itself it stops after the first that fails.
  const faults = [
    ...(RELEASE_RULES.schema.safeParse(bank).error?.issues ?? []),
    ...RELEASE_RULES.findFaults(bank).filter(fault => !isEcho(fault, folder)),
  ];
  const collections = { topics, questions, lawDocs, provisions, glossary, guide, tickets };
  faults.forEach(fault =>
    reportAtOrigin(fault, { settings: settings.source, collections, images }),
  );
  return bank;
}

/** Reads a folder of sources, or throws with the problems in them. */
export function readSources(root: string): SourceBank {
  const folder = new SourceFolder(root);
  const bank = assemble(folder);
  if (!bank || folder.problems.length > 0) {
    throw new Error(listProblems('The sources have', folder.problems));
  }
  return bank;
}

/** What goes into the bank file. */
export function compileBank(root: string): ReleaseBank {
  return RELEASE_RULES.schema.parse(readSources(root));
}
