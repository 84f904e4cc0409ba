import type { ReactElement } from 'react';
import { Card } from '../../components/ui/Card';
import { LinkCard } from '../../components/ui/LinkCard';
import type { Term } from '../../domain/bank/schema';
import { findProvision, referenceTo, type LawLibrary } from '../../domain/law/law';
import type { QueryWord } from '../../domain/search/query';
import { useOpenLaw } from '../../hooks/useOpenLaw';
import { layout } from '../../theme/layout';
import { Highlighted } from './Highlighted';

interface Props {
  term: Term;
  library: LawLibrary;
  words: QueryWord[];
}

/** A term with its meaning. It leads to the provision that defines it, if there is one. */
export function TermCard({ term, library, words }: Props): ReactElement {
  const openLaw = useOpenLaw();
  const provision = findProvision(library, term.provisionId);
  const testID = `term-${term.id}`;
  const content = (
    <>
      <Highlighted variant="label" words={words}>
        {term.term}
      </Highlighted>
      <Highlighted variant="small" words={words}>
        {term.meaning}
      </Highlighted>
    </>
  );
  return provision ? (
    <LinkCard testID={testID} onPress={() => openLaw(referenceTo(provision))}>
      {content}
    </LinkCard>
  ) : (
    <Card testID={testID} style={layout.lines}>
      {content}
    </Card>
  );
}
