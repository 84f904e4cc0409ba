import path from 'node:path';
import { PROJECT_ROOT } from '../../../test/support/script';
import { BUNDLED_SOURCES } from '../../bankFile';
import { readSources } from '../../sources/compileBank';
import { matchItems } from './matchItems';

// Our own exam wordings stand for a list, and are hidden from the bank that they are matched to.
const bank = readSources(path.join(PROJECT_ROOT, BUNDLED_SOURCES));
const ours = bank.questions.filter(({ examWording }) => examWording && !examWording.imported);
const plainBank = { ...bank, questions: ours.map(each => ({ ...each, examWording: null })) };
const items = ours.map(({ id, examWording }) => ({ ...examWording, number: id, flags: [] }));
// Of the whole bank, so that the few wordings left after an import cannot fail a test.
const shareOf = some => some.length / bank.questions.length;

test('nearly every reworded question finds its own', () => {
  const missed = matchItems(items, plainBank).filter(item => item.match?.id !== item.number);
  expect(shareOf(missed)).toBeLessThan(0.04);
});

test('nearly every key that is moved to a wrong option raises a flag', () => {
  const miskeyed = items.map(item => ({ ...item, correctIndex: (item.correctIndex + 1) % 3 }));
  const trusted = matchItems(miskeyed, plainBank).filter(item => item.match && !item.flags.length);
  expect(shareOf(trusted)).toBeLessThan(0.06);
});
