import type { ReactElement } from 'react';
import { List } from '../../components/layout/List';
import type { Term } from '../../domain/bank/schema';
import type { LawLibrary } from '../../domain/law/law';
import { wordsOf } from '../../domain/search/words';
import { TermCard } from './TermCard';

function byAlphabet(a: Term, b: Term): number {
  return wordsOf(a.term).join(' ') < wordsOf(b.term).join(' ') ? -1 : 1;
}

export function GlossaryView({ library }: { library: LawLibrary }): ReactElement {
  return (
    <List
      items={[...library.glossary].sort(byAlphabet)}
      renderItem={term => <TermCard term={term} library={library} words={[]} />}
    />
  );
}
