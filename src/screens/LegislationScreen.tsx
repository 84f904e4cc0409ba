import { useMemo, useState, type ReactElement } from 'react';
import { Chips } from '../components/Chips';
import { ProvisionList } from '../components/Law/ProvisionList';
import { ChangesView } from '../components/Legislation/ChangesView';
import { DocumentsView } from '../components/Legislation/DocumentsView';
import { ReadingProgress } from '../components/Legislation/ReadingProgress';
import { SearchView } from '../components/Legislation/SearchView';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { Toolbar } from '../components/Screen/Bar';
import { SearchBox } from '../components/SearchBox';
import type { LawLibrary } from '../domain/law';
import { createLawSearch } from '../domain/lawSearch';
import { useLawLibrary } from '../hooks/queries/law';
import { useTexts } from '../i18n/texts';

const VIEWS = ['documents', 'mustRead', 'changes'] as const;

function Legislation({ library }: { library: LawLibrary }): ReactElement {
  const { t } = useTexts();
  const [query, setQuery] = useState('');
  const [view, setView] = useState<(typeof VIEWS)[number]>('documents');
  const mustRead = useMemo(
    () => library.provisions.filter(provision => provision.mustRead),
    [library],
  );
  const search = useMemo(() => createLawSearch(library), [library]);
  const isSearching = query.trim() !== '';

  function renderView(): ReactElement {
    switch (view) {
      case 'documents':
        return (
          <DocumentsView
            docs={library.docs}
            mustRead={mustRead}
            onOpenMustRead={() => setView('mustRead')}
          />
        );
      case 'mustRead':
        return (
          <ProvisionList provisions={mustRead} header={<ReadingProgress mustRead={mustRead} />} />
        );
      case 'changes':
        return <ChangesView provisions={library.provisions} />;
    }
  }

  const chips = VIEWS.filter(value => value !== 'mustRead' || mustRead.length > 0).map(value => ({
    value,
    label: t(`law.views.${value}`),
    testID: `view-${value}`,
  }));
  return (
    <>
      <Toolbar>
        <SearchBox label={t('law.search')} query={query} onChange={setQuery} />
        {!isSearching && (
          <Chips label={t('law.title')} chips={chips} chosen={view} onChoose={setView} />
        )}
      </Toolbar>
      {isSearching ? (
        <SearchView search={search} query={query} onClear={() => setQuery('')} />
      ) : (
        renderView()
      )}
    </>
  );
}

export function LegislationScreen(): ReactElement {
  const { t } = useTexts();
  return (
    <Screen title={t('law.title')}>
      <Loaded query={useLawLibrary()}>{library => <Legislation library={library} />}</Loaded>
    </Screen>
  );
}
