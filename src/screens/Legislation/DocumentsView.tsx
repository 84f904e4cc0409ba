import type { ReactElement } from 'react';
import { LawDate } from '../../components/law/LawDate';
import { List } from '../../components/layout/List';
import { Loaded } from '../../components/layout/Loaded';
import { Tappable } from '../../components/ui/Tappable';
import type { LawDoc, Provision } from '../../domain/bank/schema';
import { useLawMistakes } from '../../hooks/queries/law';
import { DocumentCard } from './DocumentCard';
import { ReadingProgress } from './ReadingProgress';

interface Props {
  docs: LawDoc[];
  mustRead: Provision[];
  onOpenMustRead(): void;
}

export function DocumentsView({ docs, mustRead, onOpenMustRead }: Props): ReactElement {
  const header = (
    <>
      {mustRead.length > 0 && (
        <Tappable onPress={onOpenMustRead}>
          <ReadingProgress mustRead={mustRead} />
        </Tappable>
      )}
      <LawDate />
    </>
  );
  return (
    <Loaded query={useLawMistakes('lawRefId')}>
      {mistakes => (
        <List
          items={docs}

          header={header}
          renderItem={doc => <DocumentCard doc={doc} mistakes={mistakes.get(doc.id)} />}
        />
      )}
    </Loaded>
  );
}
