import { useState, type ReactElement } from 'react';
import { ProvisionList } from '../../components/law/ProvisionList';
import { Toolbar } from '../../components/layout/Bar';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { Chips } from '../../components/ui/Chips';
import { SearchBox } from '../../components/ui/SearchBox';
import type { LawLibrary } from '../../domain/law/law';
import { useLawLibrary } from '../../hooks/queries/law';
import type { ScreenProps } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { ChangesView } from './ChangesView';
import { DocumentsView } from './DocumentsView';
import { GlossaryView } from './GlossaryView';
import { ReadingProgress } from './ReadingProgress';
import { SearchView } from './SearchView';
import { useLawSearch } from './useLawSearch';

const VIEWS = ['documents', 'mustRead', 'glossary', 'changes'] as const;
type LawView = (typeof VIEWS)[number];

function Legislation({
  library,
  firstView,
}: {
  library: LawLibrary;
  firstView: LawView;
}): ReactElement {
  const { t } = useTexts();
  const [query, setQuery] = useState('');
  const [view, setView] = useState(firstView);
  const mustRead = library.provisions.filter(provision => provision.mustRead);
  const search = useLawSearch(library);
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
      case 'glossary':
        return <GlossaryView library={library} />;
      case 'changes':
        return <ChangesView provisions={library.provisions} />;
    }
  }

  const sizes: Partial<Record<LawView, number>> = {
    mustRead: mustRead.length,
    glossary: library.glossary.length,
  };
  const chips = VIEWS.filter(value => sizes[value] !== 0).map(value => ({
    value,
    label: t(`law.views.${value}`),
    testID: `view-${value}`,
  }));
  return (
    <>
      <Toolbar>
        <SearchBox
          label={t('law.search')}
          query={query}
          onChange={setQuery}
          onFocus={() => search('')}
        />
        {!isSearching && (
          <Chips label={t('law.title')} chips={chips} chosen={view} onChoose={setView} />
        )}
      </Toolbar>
      {isSearching ? (
        <SearchView library={library} search={search} query={query} onClear={() => setQuery('')} />
      ) : (
        renderView()
      )}
    </>
  );
}

export function LegislationScreen({ route }: ScreenProps<'Legislation'>): ReactElement {
  const { t } = useTexts();
  return (
    <Screen title={t('law.title')}>
      <Loaded query={useLawLibrary()}>
        {library => (
          <Legislation
            key={route.params?.view}
            library={library}
            firstView={route.params?.view ?? 'documents'}
          />
        )}
      </Loaded>
    </Screen>
  );
}
