import { useMemo, useState, type ReactElement } from 'react';
import { ProvisionList } from '../../components/law/ProvisionList';
import { Toolbar } from '../../components/layout/Bar';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { Chips } from '../../components/ui/Chips';
import { SearchBox } from '../../components/ui/SearchBox';
import type { LawLibrary } from '../../domain/law/law';
import { createLawSearch } from '../../domain/search/lawSearch';
import { useLawLibrary } from '../../hooks/queries/law';
import { useTexts } from '../../i18n/texts';
import { ChangesView } from './ChangesView';
import { DocumentsView } from './DocumentsView';
import { ReadingProgress } from './ReadingProgress';
import { SearchView } from './SearchView';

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
