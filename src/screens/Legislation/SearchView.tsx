import { useMemo, type ReactElement } from 'react';
import { ProvisionList } from '../../components/law/ProvisionList';
import { EmptyState } from '../../components/ui/EmptyState';
import type { LawLibrary } from '../../domain/law/law';
import { useTexts } from '../../i18n/texts';
import { DocumentCard } from './DocumentCard';

interface Props {
  search(query: string): LawLibrary;
  query: string;
  onClear(): void;
}

export function SearchView({ search, query, onClear }: Props): ReactElement {
  const { t } = useTexts();
  const { docs, provisions } = useMemo(() => search(query), [search, query]);
  const nothingFound = (
    <EmptyState
      icon="noResults"
      title={t('common.nothingFound')}
      message={t('law.noMatch')}
      action={{ label: t('law.showAll'), onPress: onClear }}
    />
  );
  return (
    <ProvisionList
      search={query}
      provisions={provisions}
      footer={
        <>
          {docs.map(doc => (
            <DocumentCard key={doc.id} doc={doc} />
          ))}
        </>
      }
      empty={docs.length === 0 ? nothingFound : undefined}
    />
  );
}
